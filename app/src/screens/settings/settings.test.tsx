import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { usePreferences } from '@/store/preferences';
import {
  doesNotSee,
  fill,
  launchSignedIn,
  openPatient,
  sees,
  storedOnPhone,
  tap,
  wait,
} from '../../../test/app';
import { addPatient } from '../../../test/fake-api/samples';
import { callsTo, colleague, me, server } from '../../../test/fake-api/server';
import { phone } from '../../../test/phone';

async function openSettings(profile = {}) {
  Object.assign(server.profile, profile);
  await launchSignedIn();
  await tap('Settings');
}

async function openTeam() {
  await openSettings();
  await tap('Team');
}

describe('Settings', () => {
  test("a clinician sees their account and subscription, and none of an admin's controls", async () => {
    await openSettings({ role: 'clinician' });
    await sees('imogen@example.test');
    await sees('Active');
    await tap('Dark', 'radio');
    expect(usePreferences.getState().appearance).toBe('dark');
    await tap('Request deletion');
    doesNotSee(/^(Team|Export practice data|The practice)$/);
  });

  test("deleting the practice needs the practice's name, and can be cancelled", async () => {
    await openSettings();
    await tap('Request deletion');
    await fill('Type “Dr Imogen Vale” to confirm', 'Dr Imogen Vale');
    await tap('The practice', 'radio');
    await tap('Delete the practice');
    expect(callsTo('requestDeletion')).toEqual([]);

    await fill('Type “Fernbank Surgery” to confirm', 'fernbank surgery');
    await tap('Delete the practice');
    await sees(/This practice will be deleted on 2. May 2026/);
    await tap('Cancel deletion');
    await sees('Request deletion');
    expect(server.profile.deletionRequest).toBeUndefined();
  });

  test('deletion and sign-out still work once viewing has ended', async () => {
    await openSettings({
      subscriptionActive: false,
      readOnlyUntil: '2026-05-01T00:00:00Z',
    });
    await sees('Inactive');
    doesNotSee('Export practice data');
    await tap('Request deletion');
    await fill('Type “Dr Imogen Vale” to confirm', 'Dr Imogen Vale');
    await tap('Delete my account');
    await sees(/Your account will be deleted/);
    await tap('Sign out');
    await sees('Sign in');
  });

  test('an admin exports the practice while read-only, and no copy stays', async () => {
    await openSettings({
      subscriptionActive: false,
      readOnlyUntil: '2026-06-01T00:00:00Z',
    });
    await tap('Export practice data');
    await tap('Export');
    await wait(100);
    expect(phone.handedOver).toMatchObject([
      { name: 'Practice export 2026-05-14.zip' },
    ]);
    expect(Buffer.from(phone.handedOver[0].bytes).toString()).toBe(
      'every record',
    );
    expect(await storedOnPhone()).not.toContain('every record');
  });
});

describe('Team', () => {
  test('an invitation gives a link to copy, and lists the colleague as invited', async () => {
    await openTeam();
    await tap('Invite');
    await fill('Name', 'Dr Noor Amsel');
    await fill('Email', 'noor');
    await tap('Create invitation');
    await sees('Enter an email address.');
    await fill('Email', ' Noor@Example.test ');
    await tap('Create invitation');
    await tap('Copy link');
    expect(setStringAsync).toHaveBeenCalledWith(
      expect.stringContaining('/auth/invite'),
    );
    await sees('noor@example.test');
    await sees('Invited');
  });

  test('the last admin cannot step down until there is another', async () => {
    await openTeam();
    await tap(/Imogen Vale/);
    doesNotSee('Remove from team');
    await tap('Clinician', 'radio');
    await sees('A practice needs an admin.');
    await tap('Close');
    await tap(/Tomas Reyes/);
    await tap('Admin', 'radio');
    await tap('Close');
    await tap(/Imogen Vale/);
    await tap('Clinician', 'radio');
    await wait(100);
    expect(server.team.map(({ role }) => role)).toEqual(['clinician', 'admin']);
    doesNotSee('Invite');
  });

  test('a colleague gets a reset link, and is removed only after a question', async () => {
    await openTeam();
    await tap(/Tomas Reyes/);
    await tap('Password reset link');
    expect(await screen.findByLabelText('Reset link')).toHaveDisplayValue(
      /auth\/reset/,
    );
    await tap('Close');
    await tap(/Tomas Reyes/);
    await tap('Remove from team');
    await sees(/Their access ends at once/);
    expect(server.team).toHaveLength(2);
    await tap('Remove');
    await wait(100);
    doesNotSee('tomas@example.test');
  });
});

test("the access log joins each person's events into visits, and hides none", async () => {
  server.access = [
    [colleague, '09:05', 'draft.approved_past_flag'],
    [me, '09:04', 'record.some_new_thing'],
    [colleague, '09:01', 'timeline.read'],
    [colleague, '09:00', 'patient.read'],
    [colleague, '07:00', 'patient.created'],
  ].map(([by, time, action]) => ({
    id: time,
    by,
    action,
    at: `2026-05-14T${time}:00Z`,
  }));
  await openPatient(addPatient(), 'Reports');
  await tap('Access log');
  await sees('Approved past an urgent flag');
  await sees('Record some new thing');
  expect(screen.getAllByText(colleague.displayName)).toHaveLength(2);
  expect(screen.getAllByText('Opened the record')).toHaveLength(1);
});
