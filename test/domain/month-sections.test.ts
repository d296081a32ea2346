import { groupByMonth } from '@/domain/month-sections';

it('gives each month one section when entries from different zones alternate', () => {
  const entries = [{ day: '2027-02-28' }, { day: '2027-03-01' }, { day: '2027-02-27' }];

  expect(groupByMonth(entries)).toEqual([
    { month: '2027-03', data: [{ day: '2027-03-01' }] },
    { month: '2027-02', data: [{ day: '2027-02-28' }, { day: '2027-02-27' }] },
  ]);
});
