import type { Control } from 'react-hook-form';
import type { BodyForm } from '../../services/forms/body-form';
import type { BodyDetails } from '../../types/body';

export type BodyFormControl = Control<BodyForm, unknown, BodyDetails>;
