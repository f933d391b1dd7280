import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState, type ReactNode } from 'react';
import { getDrainTime } from '../../services/drain-schedule';
import { FULL_REFILL_ONLY_TEXT } from '../../services/wording/drain';
import { formatDate } from '../../services/wording/time';
import type { DrainEvent } from '../../types/records';
import { Button } from '../ui/button';
import { ChoiceGroup } from '../ui/choice-group';
import { Dialog } from '../ui/dialog';
import { CountField } from '../ui/stepper';
import { Text } from '../ui/text';

const MAX_DAYS_AGO = 365;

const PRESET_NAMES: Record<number, string> = {
  0: 'Today',
  1: 'Yesterday',
  7: 'A week ago',
  30: 'A month ago',
  60: '2 months ago',
  90: '3 months ago',
};

interface Props {
  lastDrain: DrainEvent | null;
  now: Date;
  onLog(at: Date): void;
  onClose(): void;
}

export function LogDrainDialog({ lastDrain, now, onLog, onClose }: Props): ReactNode {
  const [daysAgo, setDaysAgo] = useState(0);
  // A drain dated before `lastDrain` would have no visible effect.
  const daysAfterLastDrain = lastDrain ? differenceInCalendarDays(now, lastDrain.at) - 1 : Infinity;
  const limits = { min: 0, max: Math.max(0, Math.min(MAX_DAYS_AGO, daysAfterLastDrain)) };
  return (
    <Dialog title="Log drain & refill" onClose={onClose}>
      <Text>{FULL_REFILL_ONLY_TEXT}</Text>
      {limits.max > 0 && (
        <>
          <ChoiceGroup<number>
            label="When was it?"
            isPaired
            options={Object.keys(PRESET_NAMES)
              .map(Number)
              .filter((days) => days <= limits.max)}
            getOptionName={(days) => PRESET_NAMES[days] ?? ''}
            value={daysAgo}
            onChange={setDaysAgo}
          />
          <CountField label="Days ago" value={daysAgo} limits={limits} onChange={setDaysAgo} />
        </>
      )}
      <Button
        label={`Log for ${daysAgo === 0 ? 'today' : formatDate(getDrainTime(daysAgo, now))}`}
        onPress={() => {
          onClose();
          onLog(getDrainTime(daysAgo, new Date()));
        }}
      />
    </Dialog>
  );
}
