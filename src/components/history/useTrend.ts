import { useState } from 'react';
import { getRange } from '@/domain/content/catalogue';
import { listRefillTimes } from '@/domain/history/refillTimes';
import {
  DEFAULT_TREND_PERIOD,
  getPeriodStart,
  type TrendPeriod,
} from '@/domain/history/trendPeriods';
import {
  listTrendParameters,
  listTrendPoints,
  type TrendPoint,
} from '@/domain/history/trendSeries';
import type { Parameter, ParameterRange } from '@/domain/types';
import { useContent } from '@/hooks/useAccount';
import { useActiveTub, useTubRecords } from '@/hooks/useActiveTub';
import { useLoadRecordsSince } from '@/hooks/useHistoryTasks';
import { useNow } from '@/hooks/useRuntime';

const DEFAULT_PARAMETER: Parameter = 'ph';

/** A new object is a new request, even for the same parameter. */
type TrendRequest = { parameter?: Parameter } | undefined;

export interface Trend {
  parameters: readonly Parameter[];
  /** The range of the selected parameter. */
  range: ParameterRange;
  period: TrendPeriod;
  /** Sorted oldest first. */
  points: readonly TrendPoint[];
  refillTimes: readonly Date[];
  isLoading: boolean;
  selectParameter: (parameter: Parameter) => void;
  selectPeriod: (period: TrendPeriod) => void;
}

/** Holds the user's choice, which the parameter of each new `request` replaces. */
function useChosenParameter(request: TrendRequest): [Parameter, (parameter: Parameter) => void] {
  const [parameter, setParameter] = useState(request?.parameter ?? DEFAULT_PARAMETER);
  const [appliedRequest, setAppliedRequest] = useState(request);
  if (request !== appliedRequest) {
    setAppliedRequest(request);
    if (request?.parameter) setParameter(request.parameter);
  }
  return [parameter, setParameter];
}

/** Returns the chart data of the active tub, and loads the months that the period needs. */
export function useTrend(request: TrendRequest): Trend {
  const tub = useActiveTub();
  const content = useContent();
  const tests = useTubRecords('tests');
  const completions = useTubRecords('completions');
  const now = useNow();
  const loadRecordsSince = useLoadRecordsSince();
  const [chosenParameter, selectParameter] = useChosenParameter(request);
  const [period, setPeriod] = useState(DEFAULT_TREND_PERIOD);

  const parameters = listTrendParameters(tests, tub.sanitizer);
  const parameter = parameters.includes(chosenParameter) ? chosenParameter : DEFAULT_PARAMETER;

  function selectPeriod(nextPeriod: TrendPeriod): void {
    setPeriod(nextPeriod);
    void loadRecordsSince.run(getPeriodStart(nextPeriod, now));
  }

  return {
    parameters,
    range: getRange(content, parameter),
    period,
    points: listTrendPoints(tests, parameter, getPeriodStart(period, now)),
    refillTimes: listRefillTimes(tub, completions, content.careTasks),
    isLoading: loadRecordsSince.isPending,
    selectParameter,
    selectPeriod,
  };
}
