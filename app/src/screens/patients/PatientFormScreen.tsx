import { Sex, type Patient } from '@clinical-record/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { FormChoices, FormDate, FormField } from '@/components/FormField';
import { Header } from '@/components/Header';
import { Failure } from '@/components/Notice';
import { PatientCard } from '@/components/record/PatientCard';
import { Body, Screen } from '@/components/Screen';
import { Unloaded } from '@/components/States';
import { usePatientId, useStack } from '@/navigation/routes';
import { useLeaveGuard } from '@/navigation/use-leave-guard';
import { call } from '@/services/api';
import { failedWith } from '@/services/failure';
import { refreshAll } from '@/services/hooks';
import { findDuplicates, usePatient } from '@/services/patients';
import { toast } from '@/utils/toast';
import { AllergyFields } from './AllergyFields';
import { DeletePatient } from './DeletePatient';
import { PatientForm, typedPatient, type CheckedPatient } from './patient-form';

export function PatientFormScreen() {
  const { t } = useTranslation();
  const patientId = usePatientId();
  return (
    <Screen
      grouped
      header={
        <Header
          large
          title={t(patientId ? 'patients.form.editTitle' : 'patients.add')}
        />
      }
    >
      {patientId ? <ExistingPatient patientId={patientId} /> : <Form />}
    </Screen>
  );
}

function ExistingPatient({ patientId }: { patientId: string }) {
  const query = usePatient(patientId);
  return query.data ? <Form latest={query.data} /> : <Unloaded query={query} />;
}

function Form({ latest }: { latest?: Patient }) {
  const { t } = useTranslation();
  const stack = useStack();
  // The patient as the form read them, so that a colleague's later change is noticed.
  const [patient, setPatient] = useState(latest);
  const [duplicates, setDuplicates] = useState<Patient[]>([]);
  const form = useForm({
    resolver: zodResolver(PatientForm),
    defaultValues: typedPatient(patient),
  });
  const { control } = form;
  const { allowLeaving, question } = useLeaveGuard(form.formState.isDirty);

  function open(patientId: string) {
    allowLeaving();
    stack.popTo('Patient', { patientId });
  }

  const save = useMutation({
    async mutationFn(body: CheckedPatient) {
      if (patient) {
        return call('editPatient', {
          params: { id: patient.id },
          body: { ...body, updatedAt: patient.updatedAt },
        });
      }
      const found = duplicates.length > 0 ? [] : await findDuplicates(body);
      setDuplicates(found);
      return found.length > 0 ? undefined : call('createPatient', { body });
    },
    onSuccess(saved) {
      if (!saved) return;
      if (patient) toast.done(t('patients.form.saved'));
      open(saved.id);
    },
    onSettled: refreshAll,
  });
  const submit = form.handleSubmit((values) => save.mutate(values));

  function reload() {
    setPatient(latest);
    form.reset(typedPatient(latest));
    save.reset();
  }

  // A typed field takes the focus when it is wrong; a severity cannot, and may be out of view.
  const unrated =
    form.formState.errors.allergies?.findIndex?.(
      (errors) => errors?.severity,
    ) ?? -1;
  const problem =
    unrated < 0
      ? save.error
      : { message: t('patients.form.unrated', { number: unrated + 1 }) };

  const footer = (
    <>
      <Failure error={problem} />
      {failedWith(save.error, 'conflict') ? (
        <Button label={t('patients.form.reload')} onPress={reload} />
      ) : (
        <Button
          label={t('patients.form.save')}
          busy={save.isPending}
          onPress={submit}
        />
      )}
    </>
  );

  return (
    <Body footer={footer}>
      <Card>
        <FormField
          required
          control={control}
          name="fullName"
          label={t('patients.form.fullName')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('dob')}
        />
        <FormDate
          required
          control={control}
          name="dob"
          label={t('patients.form.dob')}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('identifier')}
        />
        <FormChoices
          control={control}
          name="sex"
          label={t('patients.form.sex')}
          options={Sex.options.map((value) => ({
            value,
            label: t(`patients.sex.${value}`),
          }))}
        />
        <FormField
          control={control}
          name="identifier"
          label={t('patients.form.identifier')}
          hint={t('patients.form.identifierHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <AllergyFields control={control} retired={patient?.retiredAllergies} />
      {latest && (
        <DeletePatient
          patient={latest}
          onDeleted={() => {
            allowLeaving();
            stack.popToTop();
          }}
        />
      )}
      {duplicates.length > 0 && (
        <Dialog
          title={t('patients.duplicate.title')}
          message={t('patients.duplicate.message')}
          confirmLabel={t('patients.duplicate.create')}
          onConfirm={submit}
          onCancel={() => setDuplicates([])}
        >
          {duplicates.map((other) => (
            <PatientCard
              key={other.id}
              patient={other}
              onPress={() => open(other.id)}
            />
          ))}
        </Dialog>
      )}
      {question}
    </Body>
  );
}
