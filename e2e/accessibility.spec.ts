import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { EARLIER_NOTE, TONSILLITIS, UNWELL } from './support/examples.ts';
import { expect, test } from './support/fixtures.ts';

/** Pale text on dark and dark text on light show that the screen has been redrawn. */
const TITLE_COLOUR = { dark: /^rgb\(2\d\d,/, light: /^rgb\(\d\d?,/ };

async function audit(page: Page, screen: string) {
  // A toast in mid-fade has no fixed contrast.
  await expect(page.getByRole('alert')).toBeHidden();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByRole('heading').first()).toHaveCSS(
      'color',
      TITLE_COLOUR[colorScheme],
    );
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ nodes }) =>
        nodes.map((node) => `${node.html}\n${node.failureSummary}`),
      );
    expect.soft(serious, `${screen}, ${colorScheme}`).toEqual([]);
  }
}

test('axe finds nothing serious on the main screens, light or dark', async ({
  doctor,
  page,
}) => {
  await doctor.addPatient({ allergy: 'Penicillin' });
  await doctor.addNote(EARLIER_NOTE);
  await audit(page, 'Patient record');
  await doctor.tap('Edit patient');
  await doctor.sees('Save patient');
  await audit(page, 'Patient form');
  await doctor.tap('Back');

  await doctor.ask('Current medications?');
  await doctor.ask('Has she had a colonoscopy?');
  await audit(page, 'Assistant');
  for (const [tab, landmark] of Object.entries({
    Scribe: 'Ready to listen',
    Documents: 'No documents yet',
    Reports: 'Referral letter',
    'Round checklist': 'Pre-fill checklist',
  })) {
    await doctor.openTab(tab);
    await doctor.sees(landmark);
    await audit(page, tab);
  }
  await doctor.enterVitals(UNWELL);
  await audit(page, 'Vitals triage');

  await doctor.draftNote(TONSILLITIS);
  await audit(page, 'Draft review');
  await doctor.tap('Escalate (recommended)');
  await doctor.choose(`${doctor.name} (me)`);
  await doctor.fill({ Note: 'Is this safe?' });
  await audit(page, 'Escalate');
  await doctor.tap('Send escalation');
  await doctor.sees('Open the escalation');

  await page.reload();
  await doctor.sees('1 escalation');
  await audit(page, 'Patient list');
  await doctor.tap(/^Escalations/);
  await doctor.sees('Is this safe?');
  await audit(page, 'Escalations');
  await doctor.tap('Back');
  await doctor.tap('Settings');
  await doctor.sees('Subscription');
  await audit(page, 'Settings');

  await doctor.tap('Sign out');
  await doctor.sees('No account?');
  await audit(page, 'Sign-in');
  await doctor.tap('Sign in');
  await doctor.sees('Authenticator code');
  await audit(page, 'The hosted sign-in page');
});
