import { calculateProgressPercent, toggleGroupSelection } from '@/lib/training';
import {
  buildSessionChanges,
  buildSessionValues,
  buildTargetsValues,
  ISO_TRAINING_TARGETS,
  sessionFormSchema,
  targetsFormSchema,
} from '@/lib/training-forms';

test.each([
  ['0.01', 0.01],
  ['1,75', 1.75],
  ['.5', 0.5],
  [' 24 ', 24],
])('session hours "%s" parse as %d', (text, expected) => {
  expect(sessionFormSchema.shape.hours.parse(text)).toBe(expected);
});

test.each(['', '0', '24.01', '-1', '1.234', '1:30', '1e1'])(
  'session hours "%s" are invalid',
  (text) => {
    expect(sessionFormSchema.shape.hours.safeParse(text).success).toBe(false);
  },
);

test('the order of attendees is not a change', () => {
  const session = {
    id: 'session-1',
    departmentId: 'department-1',
    topic: 'Ground ladders',
    category: 'company' as const,
    date: '2027-01-05',
    hours: 2,
    instructor: 'Eli Thornton',
    attendeeIds: ['b', 'a'],
  };
  const values = sessionFormSchema.parse({
    ...buildSessionValues(session),
    hours: '3',
    attendeeIds: ['a', 'b'],
  });

  expect(buildSessionChanges(session, values)).toEqual({ hours: 3 });
});

test('a blank target parses as 0', () => {
  const values = { ...buildTargetsValues(ISO_TRAINING_TARGETS), company: '' };

  expect(targetsFormSchema.parse(values)).toEqual({ ...ISO_TRAINING_TARGETS, company: 0 });
});

test.each([
  [54, 216, 25],
  [215.75, 216, 99],
  [216, 216, 100],
  [0, 0, null],
])('%d of %d hours gives the percentage %s', (creditedHours, targetHours, expected) => {
  expect(calculateProgressPercent({ creditedHours, targetHours })).toBe(expected);
});

test('toggling a partly selected group selects the rest of it', () => {
  expect(toggleGroupSelection(['other', 'a'], ['a', 'b'])).toEqual(['other', 'a', 'b']);
});

test('toggling a selected group deselects only its members', () => {
  expect(toggleGroupSelection(['a', 'other', 'b'], ['a', 'b'])).toEqual(['other']);
});
