import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';

const VISITS = [
  {
    story: 'Headaches for a month. BP 164/98. Impression hypertension.',
    order: 'Start amlodipine 5 mg once daily.',
    says: /Amlodipine 5 mg once daily/,
    omits: /10 mg|stopped/,
  },
  {
    story: 'Feels well. BP 152/92.',
    order: 'Increase amlodipine to 10 mg once daily.',
    says: /Amlodipine 10 mg once daily/,
    omits: /5 mg|stopped/,
  },
  {
    story: 'Both ankles swollen for two weeks. BP 128/78.',
    order: 'Stop amlodipine because of ankle swelling.',
    says: /No current medicines.*Amlodipine was stopped/s,
    omits: /\d mg/,
  },
];

const sourcesOf = (answer: Locator) =>
  answer.getByRole('link', { name: /^\d/ });

test('each approved visit changes the medicines, and a letter that recounts them does not', async ({
  doctor,
}) => {
  await doctor.addPatient();
  let lastAnswer = '';

  for (const { story, order, says, omits } of VISITS)
    await test.step(order, async () => {
      await doctor.draftNote(`${story} Plan: ${order}`);
      await doctor.approve();
      const answer = await doctor.ask('Current medications?');
      await expect(answer).toContainText(says);
      await expect(answer).not.toContainText(omits);
      await expect(sourcesOf(answer)).toContainText(order);
      lastAnswer = await answer.innerText();
    });

  await test.step('Refer.', async () => {
    await doctor.draftReport('Referral letter');
    await doctor.tap('Approve');
    await doctor.sees('Export PDF');
    for (const { order } of VISITS) await doctor.sees(order);
    await doctor.tap('Back');

    const answer = await doctor.ask('Current medications?');
    expect(await answer.innerText()).toBe(lastAnswer);
  });
});
