import { createI18n } from '../../i18n';
import { formatDuration, groupItinerarySteps } from '../itinerary';

const createStep = (kind, date) => ({ item: { kind }, date });
const listGroupSizes = (steps) => groupItinerarySteps(steps).map((group) => group.length);

describe('groupItinerarySteps', () => {
  it('groups consecutive steps with the same date', () => {
    const steps = [
      createStep('lodging', '2031-05-01'),
      createStep('activity', '2031-05-01'),
      createStep('activity', '2031-05-02'),
    ];

    expect(listGroupSizes(steps)).toEqual([2, 1]);
  });

  it('puts each flight in a separate group', () => {
    const steps = ['activity', 'flight', 'flight', 'lodging'].map((kind) => createStep(kind, '2031-05-01'));

    expect(listGroupSizes(steps)).toEqual([1, 1, 1, 1]);
  });
});

describe('formatDuration', () => {
  it.each([
    ['08:45', '45 min'],
    ['12:00', '4 h'],
    ['12:25', '4 h 25 min'],
  ])('formats a flight from 08:00 to %s as "%s"', (endTime, expected) => {
    expect(formatDuration(createI18n().t, '2031-05-01T08:00:00Z', `2031-05-01T${endTime}:00Z`)).toBe(expected);
  });
});
