import { EMPTY_RECORDS } from '../src/utils/store/records';
import { addSampleDiagnosis } from './sampleRecords';
import { FEATURE_FIXTURES } from './scenarios';
import { CONCRETE_ROOM, STREET_SIDE_ROOM, THIN_WALL_ROOM } from './scenarios/rooms';

const DEMO_DIAGNOSES = [
  {
    id: 'demo-long-name',
    name: 'グランドメゾン世田谷桜新町ガーデンレジデンス イーストタワー 1204号室（南東角部屋）',
    roomLabel: '洋室 6畳',
    createdAt: '2026-12-20T10:30:00.000Z',
    room: {
      ...THIN_WALL_ROOM,
      positions: { ...CONCRETE_ROOM.positions, door: { levelDb: 39, spectrum: 'room' } },
      clap: null,
    },
  },
  {
    id: 'demo-midori',
    name: 'Midori House 2F',
    roomLabel: 'Bedroom',
    createdAt: '2027-01-04T11:00:00.000Z',
    room: THIN_WALL_ROOM,
  },
  {
    id: 'demo-park',
    name: 'Park Heights 201',
    roomLabel: 'Living room',
    createdAt: '2027-01-08T13:10:00.000Z',
    room: { ...CONCRETE_ROOM, knock: { peakDb: 80, decayMs: 90 } },
  },
  {
    id: 'demo-koenji',
    name: 'Maison Koenji 302',
    roomLabel: 'Bedroom',
    notes: 'Third floor, faces the main road. ¥98,000 a month.',
    createdAt: '2027-01-09T10:20:00.000Z',
    room: STREET_SIDE_ROOM,
  },
];

export function createDemoRecords() {
  const records = DEMO_DIAGNOSES.reduce(addSampleDiagnosis, EMPTY_RECORDS);
  return FEATURE_FIXTURES.reduce(
    (current, { addDemoRecords }) => addDemoRecords?.(current) ?? current,
    records,
  );
}
