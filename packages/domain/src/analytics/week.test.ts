import { aLog, aSet, contextWith } from '../../test/sessionLogs';
import { weekOfTraining } from './week';

test('a week counts the sessions from its Monday to its Sunday in which something was lifted', () => {
  const logs = [
    aLog('2027-01-03', [aSet('bench', 1, 1)]),
    aLog('2027-01-04', [aSet('bench', 100, 5), aSet('bench', 100, 4)]),
    aLog('2027-01-04', [aSet('curl', 10, 10)]),
    aLog('2027-01-06', []),
    aLog('2027-01-10', [aSet('squat', 100, 3)]),
    aLog('2027-01-11', [aSet('squat', 1, 1)]),
  ];
  const week = weekOfTraining(logs, '2027-01-04', contextWith());
  expect(week).toMatchObject({ sessions: 3, sets: 4, volume: 1300 });
  expect(week.days.map(({ volume }) => volume)).toEqual([1000, 0, 0, 0, 0, 0, 300]);
});
