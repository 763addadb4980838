import {
  ADULT_SCALE_AGE,
  Consciousness,
  scoreVitals,
  type Vitals,
} from '@clinical-record/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Choices } from '@/components/Choices';
import { Points, useIsAdult, Verdict } from '@/components/draft/VitalsScore';
import { Labelled } from '@/components/Field';
import { FormChoices, FormField } from '@/components/FormField';
import { Banner, Notice } from '@/components/Notice';
import { Body } from '@/components/Screen';
import { Row, Stack } from '@/components/Stack';
import { useGridCell } from '@/constants/styles';
import { useLeaveGuard } from '@/navigation/use-leave-guard';
import { useStartDraft } from '@/services/drafts';
import { StartDraftButton } from '../StartDraftButton';
import { PendingFrom } from '../ToolLists';
import { EarlierSets, MEASURES } from './EarlierSets';
import { blankVitals, VitalsForm } from './vitals-form';

export function VitalsScreen() {
  const { t } = useTranslation();
  const cell = useGridCell();
  const adult = useIsAdult();
  const starting = useStartDraft();
  const { control, handleSubmit, reset, setFocus, formState } = useForm<
    z.input<typeof VitalsForm>,
    unknown,
    Vitals
  >({
    resolver: zodResolver(VitalsForm),
    defaultValues: blankVitals,
    mode: 'onTouched',
  });
  const { question } = useLeaveGuard(formState.isDirty);
  const vitals = VitalsForm.safeParse(useWatch({ control })).data;
  const score = vitals && scoreVitals(vitals);
  const save = handleSubmit((input) =>
    starting.mutate({ tool: 'vitals', input }, { onSuccess: () => reset() }),
  );

  // Typed fields take the focus when they are wrong; the chips cannot.
  const { consciousness, ...typedErrors } = formState.errors;
  const unscored =
    Object.keys(typedErrors).length === 0 ? consciousness : undefined;

  const footer = (
    <>
      {score && <Verdict score={score} />}
      <StartDraftButton
        label={t('vitals.save')}
        starting={starting}
        problem={unscored}
        onPress={save}
      />
    </>
  );

  return (
    <>
      <Banner tone="info" icon={FlaskConical} message={t('vitals.preview')} />
      <Body footer={footer}>
        {adult === false && (
          <Notice
            tone="warning"
            title={t('vitals.child.title')}
            message={t('vitals.child.message', { age: ADULT_SCALE_AGE })}
          />
        )}
        <Row wrap top gap="md">
          {MEASURES.map((name, index) => {
            const next = MEASURES[index + 1];
            return (
              <Stack key={name} style={cell}>
                <FormField
                  control={control}
                  name={name}
                  label={t(`vitals.measure.${name}.label`)}
                  unit={t(`vitals.measure.${name}.unit`)}
                  inputMode={name === 'tempC' ? 'decimal' : 'numeric'}
                  enterKeyHint={next ? 'next' : 'done'}
                  onSubmitEditing={next && (() => setFocus(next))}
                />
              </Stack>
            );
          })}
          <Stack style={cell}>
            <Controller
              control={control}
              name="onOxygen"
              render={({ field }) => (
                <Oxygen on={field.value} onChange={field.onChange} />
              )}
            />
          </Stack>
        </Row>
        <FormChoices
          control={control}
          name="consciousness"
          variant="chips"
          label={t('vitals.measure.consciousness.label')}
          options={Consciousness.options.map((value) => ({
            value,
            label: t(`vitals.level.${value}`),
          }))}
        />
        {score && <Points score={score} />}
        <PendingFrom tool="vitals" />
        <EarlierSets />
        {question}
      </Body>
    </>
  );
}

function Oxygen({
  on,
  onChange,
}: {
  on: boolean;
  onChange: (on: boolean) => void;
}) {
  const { t } = useTranslation();
  const label = t('vitals.measure.onOxygen.label');
  return (
    <Labelled label={label}>
      <Choices
        label={label}
        options={(['no', 'yes'] as const).map((value) => ({
          value,
          label: t(`vitals.oxygen.${value}`),
        }))}
        value={on ? 'yes' : 'no'}
        onChange={(answer) => onChange(answer === 'yes')}
      />
    </Labelled>
  );
}
