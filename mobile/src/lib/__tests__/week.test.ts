import { buildWeek } from '../week';

const FRIDAY = '2027-01-08';

function createEntry(overrides = {}) {
  return {
    schedule: { days: [1, 2, 3, 4, 5], shifts: [{ startHour: 9, endHour: 11 }] },
    startDate: '2026-12-01',
    endDate: null,
    isSingleVisit: false,
    ...overrides,
  };
}

function listWorkingDates(entry) {
  return buildWeek([entry], FRIDAY)
    .filter(({ shifts }) => shifts.length > 0)
    .map(({ dayOfMonth }) => dayOfMonth);
}

it('has shifts on the working days only', () => {
  expect(listWorkingDates(createEntry())).toEqual([8, 11, 12, 13, 14]);
});

it('has shifts from the start date to the end date', () => {
  expect(listWorkingDates(createEntry({ startDate: '2027-01-11', endDate: '2027-01-12' }))).toEqual(
    [11, 12],
  );
});

it('has a single visit on its start date only', () => {
  expect(listWorkingDates(createEntry({ startDate: '2027-01-09', isSingleVisit: true }))).toEqual([
    9,
  ]);
});

it('orders the shifts of several homes by their start', () => {
  const earlyEntry = createEntry({
    schedule: {
      days: [5],
      shifts: [
        { startHour: 6, endHour: 8 },
        { startHour: 18, endHour: 20 },
      ],
    },
  });

  const [friday] = buildWeek([createEntry(), earlyEntry], FRIDAY);

  expect(friday.shifts.map(({ shift }) => shift.startHour)).toEqual([6, 9, 18]);
});
