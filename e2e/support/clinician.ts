import { writeFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { TOTP } from 'otpauth';
import { PASSWORD } from '../../server/src/testing/browser.ts';
import { PATIENT } from './examples.ts';
import { Screen } from './screen.ts';

const CODE_STEP_MS = 30_000;
const ENTRY_ROW =
  /· (Note|Result|Document|Report|Checklist|Vitals|Saved answer) ·/;

/** One person at one device, and the things that they do in the app. */
export class Clinician extends Screen {
  private account?: { email: string; authenticator: TOTP };

  constructor(
    page: Page,
    readonly name: string,
  ) {
    super(page);
  }

  get timeline() {
    return this.find('button', ENTRY_ROW);
  }

  /** The same person at another device. */
  at(page: Page) {
    const elsewhere = new Clinician(page, this.name);
    elsewhere.account = this.account;
    return elsewhere;
  }

  async join(inviteUrl: string, email: string) {
    await this.page.goto(inviteUrl);
    const key = await this.find('code').innerText();
    const authenticator = new TOTP({ secret: key.replaceAll(' ', '') });
    this.account = { email, authenticator };
    await this.fill({
      'New password': PASSWORD,
      'Authenticator code': authenticator.generate(),
    });
    await this.tap('Create account');
    await this.tap('I have saved them', 'link');
    await this.sees('New patient');
  }

  async signIn() {
    const { email, authenticator } = this.account!;
    await this.tap('Sign in');
    await this.fill({
      Email: email,
      Password: PASSWORD,
      // A code works once, and joining may have used the current one.
      'Authenticator code': authenticator.generate({
        timestamp: Date.now() + CODE_STEP_MS,
      }),
    });
    await this.tap('Sign in');
  }

  async signOut() {
    await this.tap('Settings');
    await this.tap('Sign out');
    await expect(this.find('button', 'Sign in')).toBeVisible();
  }

  /** Returns the invitation's link, back at the patient list. */
  async invite(name: string, email: string) {
    await this.tap('Settings');
    await this.tap('Team');
    await this.tap('Invite');
    await this.fill({ Name: name, Email: email });
    await this.tap('Create invitation');
    const link = await this.find('textbox', 'Invitation link').inputValue();
    await this.tap('Close');
    await this.tap('Back');
    await this.tap('Back');
    return link;
  }

  /** Ends on the new patient's record. */
  async addPatient({ allergy }: { allergy?: string } = {}) {
    await this.tap('New patient');
    await this.fill({
      'Full name': PATIENT.name,
      'Date of birth': PATIENT.born,
      Identifier: PATIENT.identifier,
    });
    await this.choose('Female');
    if (allergy) {
      await this.tap('Add allergy');
      await this.fill({ Substance: allergy, Reaction: 'Hives' });
      await this.choose('Severe');
    }
    await this.tap('Save patient');
    await this.sees('Timeline');
  }

  async openPatient(name = PATIENT.name) {
    await this.tap(new RegExp(name));
    await this.sees('Timeline');
  }

  async addNote({
    title,
    date,
    text,
  }: Record<'title' | 'date' | 'text', string>) {
    await this.tap('Add a note or result');
    await this.fill({ Title: title, 'Date it happened': date, Text: text });
    await this.tap('Save to record');
    await expect(this.timeline.filter({ hasText: title })).toBeVisible();
  }

  /** Records until the timer reaches `seconds`. */
  async dictate(seconds: number) {
    await this.openTab('Scribe');
    await this.tap('Start recording');
    await expect
      .poll(() => this.secondsRecorded(), {
        intervals: [250],
        timeout: (seconds + 60) * 1000,
      })
      .toBeGreaterThanOrEqual(seconds);
    await this.tap('Stop recording');
  }

  private async secondsRecorded() {
    const timer = await this.find('timer').innerText();
    const [minutes, seconds] = timer.match(/\d+/g)!.map(Number);
    return minutes! * 60 + seconds!;
  }

  /** Has Scribe draft a note from typed words, and ends in Draft review. */
  async draftNote(consultation: string) {
    await this.openTab('Scribe');
    await this.tap('Type instead');
    await this.fill({ Consultation: consultation });
    await this.tap('Draft note');
    await this.waitForDraft();
  }

  async draftReport(format: string) {
    await this.openTab('Reports');
    await this.choose(format);
    await this.tap('Generate');
    await this.waitForDraft();
  }

  waitForDraft() {
    return expect(this.find('button', 'Approve')).toBeVisible({
      timeout: 180_000,
    });
  }

  async approve() {
    await this.tap('Approve');
    await expect(this.find('tablist')).toBeVisible();
  }

  /** Returns the answer's card. */
  async ask(question: string) {
    await this.openTab('Assistant');
    await this.fill({ 'Ask about this patient': question });
    const answers = this.find('article', 'Answer');
    const earlier = await answers.count();
    await this.tap('Send');
    await expect(answers).toHaveCount(earlier + 1);
    return answers.first();
  }

  /** Returns the file's card. */
  async upload(name: string, bytes: Uint8Array) {
    const path = test.info().outputPath(name);
    await writeFile(path, bytes);
    await this.openTab('Documents');
    await this.tap('Upload a document');
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Choose a file');
    await (await chooser).setFiles(path);
    return this.find('group', name);
  }

  async enterVitals(values: Record<string, string>) {
    await this.openTab('Vitals triage');
    await this.fill(values);
    await this.choose('Alert');
    await this.choose('No');
  }
}
