import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useMemo } from 'react';
import { findLatestSaved } from '../services/body-log';
import { getDrainSchedule, type DrainSchedule } from '../services/drain-schedule';
import { getOpenFirstFill } from '../services/first-fill';
import type { WaterBody } from '../types/body';
import type { Plan } from '../types/plan';
import type { BodyLog } from '../types/records';
import { useActions, useAppState } from './context';

interface DrainStatus {
  schedule: DrainSchedule;
  firstFill: Plan | null;
}

/** Also loads a pool's history back to its latest hardness reading, which its schedule needs. */
export function useDrainStatus(body: WaterBody, log: BodyLog, now: Date): DrainStatus {
  const { loadLatestHardness } = useActions();
  const units = useAppState((state) => state.settings.units);
  const latestTestId = findLatestSaved(log)?.id;
  useEffect(() => {
    if (body.type === 'pool') void loadLatestHardness(body.id);
  }, [body.id, body.type, latestTestId, log.tests.length, loadLatestHardness]);

  const todayMs = startOfDay(now).getTime();
  const firstFill = useMemo(
    () => getOpenFirstFill(body, log, units, new Date(todayMs)),
    [body, log, units, todayMs],
  );
  return { schedule: getDrainSchedule(body, log, now), firstFill };
}
