export interface Container {
  /** A handle or trigger, stroked behind the body. */
  attachment?: string;
  body: string;
  cap: string;
  /** Grip lines on the cap. */
  capRidges: string;
  label: { x: number; y: number; width: number; height: number };
}

/** Outlines in a 120 by 150 view box. Each one stands on y = 138 and is centred on x = 60. */
export const CONTAINERS = {
  jar: {
    body: 'M30 50h60q9 4 9 15v61a12 12 0 0 1 -12 12H33a12 12 0 0 1 -12 -12V65q0 -11 9 -15Z',
    cap: 'M30 31h60a5 5 0 0 1 5 5v15H25V36a5 5 0 0 1 5 -5Z',
    capRidges: 'M33 37v9M42 37v9M51 37v9M60 37v9M69 37v9M78 37v9M87 37v9',
    label: { x: 21, y: 70, width: 78, height: 52 },
  },
  canister: {
    body: 'M39 30h42q10 6 10 18v79a11 11 0 0 1 -11 11H40a11 11 0 0 1 -11 -11V48q0 -12 10 -18Z',
    cap: 'M40 13h40a5 5 0 0 1 5 5v14H35V18a5 5 0 0 1 5 -5Z',
    capRidges: 'M43 19v8M51.5 19v8M60 19v8M68.5 19v8M77 19v8',
    label: { x: 29, y: 56, width: 62, height: 64 },
  },
  taperedCanister: {
    body: 'M46 32h28l15 18q2 3 2 7v70a11 11 0 0 1 -11 11H40a11 11 0 0 1 -11 -11V57q0 -4 2 -7Z',
    cap: 'M46 14h28a4 4 0 0 1 4 4v16H42V18a4 4 0 0 1 4 -4Z',
    capRidges: 'M49 20v8M56.5 20v8M63.5 20v8M71 20v8',
    label: { x: 29, y: 64, width: 62, height: 58 },
  },
  squareJar: {
    body: 'M38 44h44v5h8a6 6 0 0 1 6 6v77a6 6 0 0 1 -6 6H30a6 6 0 0 1 -6 -6V55a6 6 0 0 1 6 -6h8Z',
    cap: 'M38 26h44a4 4 0 0 1 4 4v15H34V30a4 4 0 0 1 4 -4Z',
    capRidges: 'M42 32v8M51 32v8M60 32v8M69 32v8M78 32v8',
    label: { x: 24, y: 64, width: 72, height: 60 },
  },
  drum: {
    body: 'M30 38h60q7 12 7 28v46q0 12 -4 21a8 8 0 0 1 -7 5H34a8 8 0 0 1 -7 -5q-4 -9 -4 -21V66q0 -16 7 -28Z',
    cap: 'M48 19h24a3 3 0 0 1 3 3v5h15a4 4 0 0 1 4 4v9H26V31a4 4 0 0 1 4 -4h15V22a3 3 0 0 1 3 -3Z',
    capRidges: 'M33 34h54',
    label: { x: 23, y: 64, width: 74, height: 50 },
  },
  flask: {
    body: 'M41 34h16v8l26 8q8 3 8 11v68a9 9 0 0 1 -9 9H38a9 9 0 0 1 -9 -9V56q0 -10 12 -14Z',
    cap: 'M41 17h16a4 4 0 0 1 4 4v15H37V21a4 4 0 0 1 4 -4Z',
    capRidges: 'M43 23v8M49 23v8M55 23v8',
    label: { x: 29, y: 68, width: 62, height: 56 },
  },
  pail: {
    attachment: 'M20 56C20 6 100 6 100 56',
    body: 'M18 54h84l-4 16v52l-1 7a10 10 0 0 1 -10 9H33a10 10 0 0 1 -10 -9l-1 -7V70Z',
    cap: 'M18 44h84a4 4 0 0 1 4 4v10H14V48a4 4 0 0 1 4 -4Z',
    capRidges: 'M21 51h78',
    label: { x: 22, y: 72, width: 76, height: 50 },
  },
  pouch: {
    body: 'M24 30h72q-2 18 0 36v56q0 8 3 13q-39 7 -78 0q3 -5 3 -13V66q2 -18 0 -36Z',
    cap: 'M26 20h68a3 3 0 0 1 3 3v12H23V23a3 3 0 0 1 3 -3Z',
    capRidges: 'M30 28h60',
    label: { x: 24, y: 58, width: 72, height: 60 },
  },
  bottle: {
    body: 'M50 26h20v10c0 9 17 10 17 26v66a10 10 0 0 1 -10 10H43a10 10 0 0 1 -10 -10V62c0 -16 17 -17 17 -26Z',
    cap: 'M50 10h20a4 4 0 0 1 4 4v15H46V14a4 4 0 0 1 4 -4Z',
    capRidges: 'M53 16v8M60 16v8M67 16v8',
    label: { x: 33, y: 68, width: 54, height: 56 },
  },
  squeezeBottle: {
    body: 'M46 44h28q14 6 14 22v60a12 12 0 0 1 -12 12H44a12 12 0 0 1 -12 -12V66q0 -16 14 -22Z',
    cap: 'M57 10h6l5 20h5a4 4 0 0 1 4 4v13H43V34a4 4 0 0 1 4 -4h5Z',
    capRidges: 'M51 36v6M60 36v6M69 36v6',
    label: { x: 32, y: 70, width: 56, height: 52 },
  },
  sprayer: {
    attachment: 'M43 26q1 11 -7 18',
    body: 'M53 40h18c0 16 17 18 17 34v54a10 10 0 0 1 -10 10H42a10 10 0 0 1 -10 -10V78c0 -16 21 -20 21 -38Z',
    cap: 'M28 13h8v-2h36q13 1 15 16l-13 2v15H50V28H36v-2h-8Z',
    capRidges: 'M56 35v5M62 35v5M68 35v5',
    label: { x: 32, y: 79, width: 56, height: 48 },
  },
  jug: {
    attachment: 'M62 36h21a11 11 0 0 1 11 11v20',
    body: 'M33 28h22c10 4 12 28 32 29q10 1 10 11v59a11 11 0 0 1 -11 11H34a11 11 0 0 1 -11 -11V52q0 -14 10 -24Z',
    cap: 'M34 14h20a4 4 0 0 1 4 4v13H30V18a4 4 0 0 1 4 -4Z',
    capRidges: 'M37 20v6M44 20v6M51 20v6',
    label: { x: 23, y: 72, width: 74, height: 52 },
  },
} satisfies Record<string, Container>;
