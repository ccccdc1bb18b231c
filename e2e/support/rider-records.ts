const SAVED_AT = '2027-01-08T10:00:00.000Z';
const ENDS = { originId: 'new-el-marg', destId: 'rod-el-farag-corridor', createdAt: SAVED_AT };
const TRIP = { ...ENDS, name: 'Work', hasDefaultName: true };

/** Stored records by key, which fill every list that a rider fills. */
export const RIDER_RECORDS = {
  'trips/work': { ...TRIP, id: 'work', sortIndex: 0 },
  'trips/gone': { ...TRIP, id: 'gone', sortIndex: 1, originId: 'removed-station' },
  'favourites/sadat': { stationId: 'sadat', addedAt: SAVED_AT },
  'zoneCalcs/work': { ...ENDS, id: 'work', zones: 5 },
  'complaintDrafts/seats': {
    id: 'seats',
    type: 'suggestion',
    subject: 'Seats',
    text: 'More seats on the platform',
    status: 'handedOff',
    updatedAt: SAVED_AT,
  },
  'errors/first': { id: 'first', code: 'downloadFailed', detail: 'terms', loggedAt: SAVED_AT },
};
