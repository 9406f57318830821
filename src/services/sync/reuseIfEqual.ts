import { shallow } from 'zustand/shallow';

/** Keeps the identity of an unchanged value, so that its subscribers do not re-render. */
export function reuseIfEqual<Value>(next: Value, previous: Value | undefined): Value {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}
