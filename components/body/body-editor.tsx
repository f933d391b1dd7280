import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { isWithin } from '../../services/dosing/ranges';
import { parseBodyForm, type BodyForm } from '../../services/forms/body-form';
import { TYPICAL_LITRES } from '../../services/forms/typed-volume';
import { describeTypicalVolume, describeVolume } from '../../services/wording/body';
import { BODY_TYPE_NAMES } from '../../services/wording/names';
import { BODY_TYPES, type BodyDetails, type WaterBody } from '../../types/body';
import type { Locale } from '../../types/services';
import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/dialog';
import { ChoiceField, TextField, createResolver } from '../ui/form';
import { Card } from '../ui/layout';
import { IconText } from '../ui/notice';
import { Screen, ScreenHeader } from '../ui/screen';
import { useDialog } from '../ui/use-dialog';
import { RangeFields } from './range-fields';
import { SanitizerFields } from './sanitizer-fields';
import { UsageFields } from './usage-fields';
import { VolumeFields } from './volume-fields';

/** An atypical volume is confirmed once, and again only if the volume or the type changes. */
function needsVolumeConfirmation({ type, volumeLitres }: BodyDetails, saved?: WaterBody): boolean {
  const isUnchanged = saved?.type === type && saved.volumeLitres === volumeLitres;
  return !isUnchanged && !isWithin(volumeLitres, TYPICAL_LITRES[type]);
}

interface Props {
  /** Undefined for a new body. */
  body?: WaterBody;
  initialForm: BodyForm;
  locale: Locale;
  onDirtyChange(isDirty: boolean): void;
  onSave(details: BodyDetails): void;
  onDelete(): void;
  onBack(): void;
}

export function BodyEditor(props: Props): ReactNode {
  const { body, initialForm, locale, onDirtyChange, onSave, onDelete, onBack } = props;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: initialForm,
    resolver: createResolver((form: BodyForm) => parseBodyForm(form, locale)),
  });
  const { isDirty, isSubmitted, isValid } = formState;
  const [unconfirmed, setUnconfirmed] = useState<BodyDetails | null>(null);
  const deleteDialog = useDialog();
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const submitForm = handleSubmit((details) =>
    needsVolumeConfirmation(details, body) ? setUnconfirmed(details) : onSave(details),
  );

  return (
    <Screen
      header={<ScreenHeader title={body ? 'Edit water body' : 'New water body'} onBack={onBack} />}
      footer={
        <>
          {isSubmitted && !isValid && (
            <IconText
              icon="triangleAlert"
              color="urgent"
              text="Fix what is marked above, then save."
            />
          )}
          <Button label="Save" onPress={() => void submitForm()} />
        </>
      }
    >
      <Card gap="lg">
        <TextField control={control} name="name" label="Name" autoCapitalize="sentences" />
        <ChoiceField
          control={control}
          name="type"
          label="Type"
          isPaired
          options={BODY_TYPES}
          getOptionName={(option) => BODY_TYPE_NAMES[option]}
        />
      </Card>
      <VolumeFields control={control} locale={locale} />
      <SanitizerFields control={control} savedSanitizer={body?.sanitizer} />
      <RangeFields control={control} />
      <UsageFields control={control} />
      {body && (
        <Button
          variant="destructive"
          icon="trash"
          label="Delete water body"
          onPress={deleteDialog.open}
        />
      )}

      {unconfirmed && (
        <ConfirmDialog
          title="Is the volume right?"
          message={[
            `You entered ${describeVolume(unconfirmed.volumeLitres, unconfirmed.displayUnit)}.`,
            describeTypicalVolume(
              unconfirmed.type,
              TYPICAL_LITRES[unconfirmed.type],
              unconfirmed.displayUnit,
            ),
            'One zero too many makes every dose ten times too big.',
          ].join(' ')}
          confirmLabel="Yes, it is right"
          cancelLabel="Change it"
          onConfirm={() => onSave(unconfirmed)}
          onClose={() => setUnconfirmed(null)}
        />
      )}
      {body && deleteDialog.isOpen && (
        <ConfirmDialog
          title={`Delete ${body.name}?`}
          message="Its tests, drains and reminder go with it. This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={onDelete}
          onClose={deleteDialog.close}
        />
      )}
    </Screen>
  );
}
