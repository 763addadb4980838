import { screen } from '@testing-library/react-native';
import { decodePDFRawStream, PDFDocument } from 'pdf-lib';
import {
  doesNotSee,
  fill,
  openPatient,
  sees,
  setAirplaneMode,
  storedOnPhone,
  tap,
  wait,
} from '../../../../test/app';
import { addEntry, addPatient } from '../../../../test/fake-api/samples';
import { callsTo, server } from '../../../../test/fake-api/server';
import { phone } from '../../../../test/phone';

const addReport = (patient, changes) =>
  addEntry(patient.id, {
    kind: 'report',
    title: 'Insurance/claim report',
    content: {
      sections: [
        { heading: 'History', text: '- INR <2 & falling\n<img src="x">' },
      ],
    },
    ...changes,
  });

/** The text drawn on each page of the last PDF to leave the app. */
async function footers() {
  const pdf = await PDFDocument.load(phone.handedOver.at(-1).bytes, {
    parseSpeed: Infinity,
  });
  return pdf.getPages().map(({ node }) => {
    const drawn = node
      .Contents()
      .asArray()
      .map((ref) =>
        Buffer.from(decodePDFRawStream(pdf.context.lookup(ref)).decode()),
      );
    return [...drawn.join().matchAll(/<(\w+)> Tj/g)]
      .map(([, hex]) => Buffer.from(hex, 'hex').toString('latin1'))
      .join(' | ');
  });
}

test('a report is generated in one of fourteen formats, and once approved is opened and listed', async () => {
  server.nextDraft = { title: 'Referral letter' };
  await openPatient(addPatient(), 'Reports');
  expect(await screen.findAllByRole('radio')).toHaveLength(14);
  await tap('Generate');
  await sees('Choose a format.');

  await tap('Sick note', 'radio');
  await tap('Change format');
  await tap('Referral letter', 'radio');
  await fill('Recipient', ' Renal clinic ');
  await tap('Generate');
  expect(callsTo('createDraft')[0].body.input).toEqual({
    format: 'referral_letter',
    recipient: 'Renal clinic',
  });
  doesNotSee('Approved reports');
  await tap('Approve');
  await sees('Export PDF');
  await tap('Back');
  await sees('Approved reports');
});

test('the PDF names practice, patient and approver, numbers its pages, and keeps text as text', async () => {
  const patient = addPatient({ fullName: 'Zoë <b>Marsh', identifier: 'A-17' });
  addReport(patient);
  await openPatient(patient, 'Reports');
  await tap(/^Insurance/);
  await tap('Export PDF');
  await wait(100);

  const [html] = phone.printedHtml;
  expect(html).toContain('Fernbank Surgery');
  expect(html).toContain('Zoë &#60;b&#62;Marsh');
  expect(html).toContain('INR &#60;2 &#38; falling');
  expect(html).toContain('Approved by Dr Imogen Vale');
  expect(html).not.toMatch(/<b>|<img/);
  expect(phone.handedOver).toMatchObject([
    { by: 'save', name: 'Insurance claim report 2026-05-14.pdf' },
  ]);
  expect(await footers()).toEqual(
    [1, 2].map(
      (page) => `Zoë <b>Marsh · born 4 Mar 1958 · A-17 | Page ${page} of 2`,
    ),
  );
  expect(await storedOnPhone()).not.toContain('%PDF');
});

test('a shared PDF does not stay on the phone, whatever the alphabet of the name', async () => {
  const patient = addPatient({ fullName: '王芳' });
  addReport(patient);
  await openPatient(patient, 'Reports');
  await tap(/^Insurance/);
  await tap('Share');
  await wait(61_000);
  expect(phone.handedOver).toMatchObject([{ by: 'share' }]);
  expect(phone.printedHtml[0]).toContain('王芳');
  expect((await footers())[0]).toBe('born 4 Mar 1958 | Page 1 of 2');
  expect(await storedOnPhone()).not.toContain('%PDF');
});

test('the whole record holds every entry, with a withdrawn report marked and not listed', async () => {
  const patient = addPatient();
  addEntry(patient.id);
  addReport(patient, { status: 'entered_in_error' });
  await openPatient(patient, 'Reports');
  await tap('Export the record');
  await wait(100);
  doesNotSee('Approved reports');
  expect(phone.printedHtml[0]).toMatch(
    /No allergies recorded.*Started metformin.*Entered in error/s,
  );
});

test('a refused export says why, and makes no PDF', async () => {
  server.failing.exportRecord = 'not_permitted';
  await openPatient(addPatient(), 'Reports');
  await tap('Export the record');
  await sees(/not permitted/);
  expect(phone.printedHtml).toEqual([]);
});

test('offline, Generate explains itself', async () => {
  await openPatient(addPatient(), 'Reports');
  await setAirplaneMode(true);
  await tap('Generate');
  await sees(/This needs a connection/);
  expect(callsTo('createDraft')).toEqual([]);
});

test('a report that was approved with a blank says so before it is sent', async () => {
  const patient = addPatient();
  addReport(patient, {
    content: undefined,
    body: 'Unfit until [to complete: date].',
  });
  await openPatient(patient, 'Reports');
  await tap(/^Insurance/);
  await sees(/1 highlighted blank/);
});
