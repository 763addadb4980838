import { Invitation, Role } from '@clinical-record/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FormChoices, FormField } from '@/components/FormField';
import { Failure } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { t } from '@/localization';
import { ApiFailure } from '@/services/failure';
import { useWrite } from '@/services/hooks';
import { OneTimeLink } from './OneTimeLink';

export const roleOptions = () =>
  Role.options.map((value) => ({ value, label: t(`settings.role.${value}`) }));

const emailProblem = (error: Error | null) =>
  error instanceof ApiFailure ? error.fields.email : undefined;

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const invitation = useWrite('inviteMember');
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(Invitation),
    defaultValues: { displayName: '', email: '', role: 'clinician' as const },
  });

  function showOnField(error: Error) {
    const message = emailProblem(error);
    if (message) setError('email', { message });
  }
  const submit = handleSubmit((body) =>
    invitation.mutate({ body }, { onError: showOnField }),
  );

  return (
    <Sheet
      title={t('team.invite.title')}
      sticky={formState.isDirty && !invitation.data}
      onClose={onClose}
    >
      {invitation.data ? (
        <OneTimeLink
          member={invitation.data.member}
          url={invitation.data.inviteUrl}
        />
      ) : (
        <>
          <FormField
            required
            control={control}
            name="displayName"
            label={t('team.invite.name')}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('email')}
          />
          <FormField
            required
            control={control}
            name="email"
            label={t('team.invite.email')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormChoices
            control={control}
            name="role"
            label={t('team.role')}
            hint={t('team.roleHint')}
            options={roleOptions()}
          />
          {!emailProblem(invitation.error) && (
            <Failure error={invitation.error} />
          )}
          <Button
            label={t('team.invite.submit')}
            busy={invitation.isPending}
            onPress={submit}
          />
        </>
      )}
    </Sheet>
  );
}
