import { screen } from '@testing-library/react-native';
import { fill, openPatient, sees, tap } from '../../../../test/app';
import { addPatient } from '../../../../test/fake-api/samples';
import { callsTo, server } from '../../../../test/fake-api/server';

const item = (heading) => ({
  heading,
  text: 'Nothing recorded.',
  ticked: false,
});

test('a checklist is pre-filled unticked, counts the ticks, and is filed with them', async () => {
  server.nextDraft = {
    title: 'Morning round',
    content: { sections: [item('Heart'), item('Lungs')] },
  };
  await openPatient(addPatient(), 'Round checklist');
  await sees(/does not replace it/);
  await fill('Focus', 'Fit for discharge?');
  await tap('Pre-fill checklist');
  expect(callsTo('createDraft')[0].body.input).toEqual({
    focus: 'Fit for discharge?',
  });
  expect(await screen.findByLabelText('Ticked: 0')).toBeVisible();

  await tap('Lungs', 'checkbox');
  expect(await screen.findByLabelText('Remaining: 1')).toBeVisible();
  await tap('Approve');
  await tap('Round checklist', 'tab');
  await sees('Earlier rounds');
  expect(
    server.entries[0].content.sections.map(({ ticked }) => ticked),
  ).toEqual([false, true]);
});

test('a checklist that could not start says so, and keeps the focus', async () => {
  server.failing.createDraft = 'timeout';
  await openPatient(addPatient(), 'Round checklist');
  await fill('Focus', 'Fluid balance');
  await tap('Pre-fill checklist');
  await sees(/took too long/);
  expect(screen.getByLabelText('Focus')).toHaveDisplayValue('Fluid balance');
});
