import { toSharedTest } from '../../../services/advice-backend';
import { TUB, plan } from '../../support/plans';

export const SHARED_BODY = { type: 'hotTub', sanitizer: 'chlorine' };

export const createSharedTest = (dayOfMonth, readings, condition = {}) =>
  toSharedTest({
    takenAt: new Date(Date.UTC(2027, 2, dayOfMonth)).toISOString(),
    readings,
    condition,
    plan: plan(TUB, readings, { condition }),
  });

export const ADVICE_REQUEST = {
  body: SHARED_BODY,
  previous: createSharedTest(1, { pH: 8, alkalinity: 60 }),
  test: createSharedTest(8, { pH: 7.5, alkalinity: 100 }),
};
