import { describe, expect, it } from 'vitest';
import {
  allConcepts,
  ancestorsOf,
  conceptOf,
  descendantsOf,
  findConcepts,
  isA,
  relatedFrom,
} from './index.ts';

const idsWhere = (test) =>
  allConcepts()
    .filter(test)
    .map(({ id }) => id);

describe('the tables', () => {
  it('link only to concepts that exist', () => {
    const broken = allConcepts().flatMap(({ id, parents, related }) =>
      [...parents, ...related]
        .filter((target) => !conceptOf(target))
        .map((target) => `${id} → ${target}`),
    );
    expect(broken).toEqual([]);
  });

  it('make nothing a kind of itself', () => {
    expect(idsWhere(({ id }) => ancestorsOf(id).has(id))).toEqual([]);
  });

  it('let every concept be asked for by its name', () => {
    const isFound = ({ id, name }) =>
      findConcepts(name, { question: true }).some(
        (mention) => mention.id === id,
      );
    expect(idsWhere((concept) => !isFound(concept))).toEqual([]);
  });

  it.each([
    [/ (cancer|carcinoma|lymphoma|leukaemia)$/, 'condition', 'cancer'],
    [/ fracture$/, 'condition', 'fracture'],
    [/ vaccine$/, 'vaccine', 'vaccine'],
    [/(?<!thromb|polyp)ectomy$/, 'procedure', 'surgery'],
    [/^(ct|mri) | ultrasound$| x-ray$/, 'test', 'imaging'],
  ])('put every %s %s under %s', (name, kind, ancestor) => {
    const isStray = (concept) =>
      concept.kind === kind &&
      name.test(concept.id) &&
      !isA(concept.id, ancestor);
    expect(idsWhere(isStray)).toEqual([]);
  });
});

describe('links', () => {
  it('follow is-a through every level, upwards only', () => {
    expect(isA('stemi', 'heart disease')).toBe(true);
    expect(isA('stemi', 'stemi')).toBe(true);
    expect(isA('heart disease', 'stemi')).toBe(false);
    expect(descendantsOf('kidney function')).toContain('egfr');
  });

  it.each([
    ['line infection', 'complication'],
    ['smoking', 'cardiovascular risk factor'],
    ['dialysis', 'organ support'],
    ['blood culture', 'microbiology'],
    ['bladder cancer', 'bladder tumour'],
    ['dysphagia', 'swallowing'],
    ['portal vein thrombosis', 'thrombotic event'],
    ['birch pollen', 'aeroallergen'],
    ['commode', 'equipment'],
  ])('make %s a kind of %s', (id, group) => {
    expect(isA(id, group)).toBe(true);
  });

  it('lead from an organ to its operations', () => {
    expect(relatedFrom('gallbladder')).toContain('cholecystectomy');
  });

  it('are empty for an unknown id', () => {
    expect([
      ...ancestorsOf('unknown'),
      ...descendantsOf('unknown'),
      ...relatedFrom('unknown'),
    ]).toEqual([]);
  });
});
