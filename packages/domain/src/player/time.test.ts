import { aLog, aSet } from '../../test/sessionLogs';
import { endOf, extendRest, restLeftSec, restLengthSec, startRest, trainingMs } from '.';

describe('the rest timer', () => {
  const rest = startRest(90, 0)!;

  test.each([
    [0, 90],
    [999, 90],
    [60_000, 30],
    [89_999, 1],
    [90_000, 0],
    [500_000, 0],
    [-5000, 90],
  ])('after %d ms it shows %d s', (now, left) => expect(restLeftSec(rest, now)).toBe(left));

  test('extending gives a longer rest and leaves the first as it was', () => {
    expect([extendRest(rest), rest].map(restLengthSec)).toEqual([120, 90]);
  });

  test('no seconds is no rest', () => {
    expect(startRest(0, 0)).toBeNull();
  });
});

describe('the length of a session', () => {
  const at = (dayAndTime: string): string => `2027-01-${dayAndTime}:00.000Z`;
  const loggedAt = (...times: string[]) =>
    aLog(
      '2027-01-07',
      times.map((time) => aSet('squat', 100, 5, { loggedAt: at(time) })),
      { endedAt: null },
    );
  const evening = ['07T10:05', '07T10:20'];

  test('runs from the start to the finish', () => {
    expect(endOf(loggedAt(...evening), Date.parse(at('07T10:50')))).toBe(at('07T10:50'));
  });

  test('ends at the last set when it is finished the next day', () => {
    expect(endOf(loggedAt(...evening), Date.parse(at('08T09:00')))).toBe(at('07T10:20'));
  });

  test('leaves out the night when it is resumed the next day', () => {
    const log = loggedAt(...evening, '08T09:00', '08T09:10');
    expect(endOf(log, Date.parse(at('08T09:15')))).toBe(at('07T10:35'));
  });

  test('ticks again from the moment the Player is reopened', () => {
    const [resumedAt, now] = [Date.parse(at('08T09:00')), Date.parse(at('08T09:02'))];
    expect(trainingMs(loggedAt(...evening), now, resumedAt)).toBe(22 * 60_000);
  });
});
