import { importQuerySchema } from '@rackside/domain/transfer';
import { fromKg } from '@rackside/domain/units';
import Papa from 'papaparse';

import { readLogbook } from '../../src/modules/imports/reading/logbook';
import { FITNOTES_HEADER, STRONG, STRONG_HEADER } from './files';

const read = (csv, query = { unit: 'kg' }) => readLogbook(csv, importQuerySchema.parse(query));

async function workoutsIn(csv, query?) {
  return (await read(csv, query)).workouts.map(({ name, date, start, endMs, sets }) => ({
    name,
    date,
    startedAt: new Date(start.ms).toISOString(),
    minutes: (endMs - start.ms) / 60_000,
    lifts: sets.map(({ lift }) => lift),
  }));
}

describe('each dialect', () => {
  test('Strong with its unit in the header', async () => {
    const [{ minutes, lifts }] = await workoutsIn(
      `"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps";"RPE"
"1";"2025-04-01 08:00:00";"Día";"1800";"Squat (Barbell)";"1";"102.05828325";"3";"9"`,
      { unit: 'lb' },
    );
    expect([minutes, fromKg(lifts[0].load, 'lb'), lifts[0].rpe]).toEqual([30, 225, 9]);
  });

  test('old Strong, whose sets count from 0', async () => {
    const { workouts } = await read(
      `Date,Workout Name,Exercise Name,Set Order,lb,Reps,mi,Seconds,Notes\n2015-02-02 07:00:00,A,Deadlift,0,100,5,0,0,`,
      {},
    );
    expect(workouts[0].sets).toMatchObject([{ setNo: 1, lift: { load: 45.359237 } }]);
  });

  test('Strong in another language', async () => {
    const header =
      'Fecha,Nombre,Duración,Ejercicio,Orden,Peso,Rep.,Distancia,Segundos,Notas,Notas del día,RPE';
    expect(await workoutsIn(STRONG.replace(STRONG_HEADER, header))).toEqual(
      await workoutsIn(STRONG),
    );
  });

  test('Hevy, with a note over two lines', async () => {
    const csv = `title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps,distance_km,duration_seconds,rpe
Pull,"3 Sept 2025, 18:00","3 Sept 2025, 18:40",,Chin Up,,"Full hang,
no kick",0,warmup,,6,,,
Pull,"3 Sept 2025, 18:00","3 Sept 2025, 18:40",,Chin Up,,,1,dropset,10,4,,,12`;
    expect(await workoutsIn(csv, {})).toMatchObject([
      { date: '2025-09-03', minutes: 40, lifts: [{ kind: 'warmup', load: 0, reps: 6 }] },
    ]);
    expect((await read(csv)).skipped).toEqual([{ line: 4, reason: 'RPE must be from 1 to 10' }]);
  });

  test('FitNotes, with a unit on each row', async () => {
    const csv =
      'Date,Exercise,Category,Weight,Weight Unit,Reps,Time\n2025-01-20,Deadlift,Back,100,lbs,5,\n2025-01-20,Plank,Abs,,,,0:02:05';
    expect(await workoutsIn(csv, {})).toMatchObject([
      { lifts: [{ load: 45.359237 }, { reps: 1, durationSec: 125 }] },
    ]);
  });

  test.each([
    'Date,Time,Measurement,Value,Unit\n2025-01-20,21:00:00,Bodyweight,71.5,kgs\n2025-01-20,06:00:00,Bodyweight,70,kgs\n2025-01-20,06:01:00,Body Fat,21,%',
    'date,weight_kg,fat_percent\n"20 Jan 2025, 00:00",71.5,\n"22 Jan 2025, 00:00",,21',
  ])('body weights, the last of each day', async (csv) => {
    expect([...(await read(csv, {})).weighIns]).toMatchObject([['2025-01-20', { weightKg: 71.5 }]]);
  });
});

describe('a file that went through a spreadsheet', () => {
  const rows = Papa.parse<string[]>(STRONG.trim()).data;
  const withCells = (change, delimiter = ',') =>
    Papa.unparse(
      rows.map((row) => row.map(change)),
      { delimiter },
    );
  const withDates = (spelling) =>
    withCells((cell) => cell.replace(/^(\d\d(\d\d))-(\d\d)-0?(\d+) (\d\d:\d\d):00$/, spelling));

  test.each([
    [
      'semicolons and decimal commas',
      withCells((cell) => cell.replace(/^(\d+)\.(\d)$/, '$1,$2'), ';'),
    ],
    ['tabs and padding', withCells((cell) => ` ${cell} `, '\t')],
    [
      'scientific numbers',
      withCells((cell) => cell.replace(/^\d+\.\d$/, (n) => Number(n).toExponential())),
    ],
    ['a title row', `My training log\n\n${STRONG}`],
    ['headers in capitals', STRONG.replace(STRONG_HEADER, STRONG_HEADER.toUpperCase())],
    ['empty rows', STRONG.replaceAll('\n', '\r\n,,,,,,,,,,,\r\n\r\n')],
    ['its columns reversed', Papa.unparse(rows.map((row) => row.toReversed()))],
    [
      'American dates',
      withDates('$3/$4/$2 $5').replaceAll('17:20', '5:20 PM').replaceAll('00:30', '12:30 AM'),
    ],
    ['British dates', withDates('$4/$3/$1 $5')],
    ['German dates', withDates('$4.$3.$1 $5')],
    ['month names', withDates('October $4, $1 $5')],
    [
      'serial dates',
      STRONG.replaceAll('2025-10-06 17:20:00', '45936.7222222').replaceAll(
        '2025-10-21 00:30:00',
        '45951.0208333',
      ),
    ],
  ])('reads the same with %s', async (_form, csv) => {
    expect(await workoutsIn(csv)).toEqual(await workoutsIn(STRONG));
  });

  test('says so when day and month cannot be told apart, and takes the answer', async () => {
    const csv = `${FITNOTES_HEADER}\n03/04/2025,Deadlift,Back,100,5`;
    await expect(read(csv)).rejects.toThrow(/ambiguous.*Line 2 has 03\/04\/2025/);
    expect(await workoutsIn(csv, { dateOrder: 'mdy' })).toMatchObject([{ date: '2025-03-04' }]);
  });

  test('takes a thousands separator from the rest of the file, or says that it cannot', async () => {
    const csv = 'Date,Exercise,Category,Weight (lbs),Reps\n2025-03-04,Leg Press,Legs,"1,035",5';
    await expect(read(csv)).rejects.toThrow('The weight 1,035 on line 2 could mean 1.035 or 1035');
    const [{ lifts }] = await workoutsIn(`${csv}\n2025-03-04,Leg Press,Legs,902.5,5`);
    expect(fromKg(lifts[0].load, 'lb')).toBe(1035);
  });

  test('reports a row whose decimal comma split a cell in two', async () => {
    const csv =
      'Date,Exercise,Category,Weight (kgs),Reps\n2025-03-04,Deadlift,Back,102,5,3\n2025-03-04,Deadlift,Back,100,3';
    expect((await read(csv)).skipped).toMatchObject([
      { line: 2, reason: expect.stringMatching(/more cells/) },
    ]);
  });
});

test('a quote that swallows the rows after it is refused with its line', async () => {
  await expect(
    read(`${FITNOTES_HEADER}\n2025-03-04,"Deadlift,Back,100,5\n2025-03-04,Deadlift,Back,100,5`),
  ).rejects.toThrow('line 2');
});

test('lines are counted through a long file', async () => {
  const csv = `${FITNOTES_HEADER}\n${'2025-03-04,"Dead\nlift",Back,100,5\n'.repeat(900)}${'\n'.repeat(100_000)}soon,Deadlift,Back,100,5`;
  expect((await read(csv)).skipped).toEqual([{ line: 101_802, reason: '“soon” is not a date' }]);
});
