import { describe, expect, it } from 'vitest';
import { createStarterBundle } from '../../../testing';
import { draftNotice, editNotice } from './notices';

const bundle = createStarterBundle();
const section = draftNotice({ kind: 'sectionClosed', stationIds: ['helwan', 'maadi'] }, bundle);

describe('a drafted notice', () => {
  it('has the only line that its section can be on', () => {
    expect(section.lineId).toBe('line-1');
  });

  it('stops naming a suggested line when its kind drops that line', () => {
    expect(editNotice(section, { kind: 'delay' }, bundle)).toMatchObject({
      lineId: undefined,
      title: 'Delays at Helwan, Maadi',
    });
  });

  it('keeps a title that the editor wrote', () => {
    const edited = editNotice({ ...section, title: 'Track works' }, { kind: 'delay' }, bundle);
    expect(edited.title).toBe('Track works');
  });
});
