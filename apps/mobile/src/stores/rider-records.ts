import { matchesFields } from '@raseef/shared';
import type { KeyValueStorage } from '../services/storage';
import { createRecordStore, type RecordStore, type StorageFailureHandler } from './record-store';
import {
  complaintDraftFields,
  downloadedFileFields,
  favouriteFields,
  rideFields,
  userTripFields,
  zoneCalcFields,
  type ComplaintDraft,
  type DownloadedFile,
  type Favourite,
  type Ride,
  type UserTrip,
  type ZoneCalc,
} from './records';

export interface RiderRecords {
  trips: UserTrip;
  favourites: Favourite;
  zoneCalcs: ZoneCalc;
  complaintDrafts: ComplaintDraft;
  downloadedFiles: DownloadedFile;
  /** Holds at most the one ride in progress. */
  rides: Ride;
}

export type RiderRecordStores = { [Name in keyof RiderRecords]: RecordStore<RiderRecords[Name]> };

/** A file's id is unique only within its tender. */
export function getFileKey({ tenderId, fileId }: { tenderId: string; fileId: string }): string {
  return `${tenderId}/${fileId}`;
}

export function createRiderRecordStores(
  storage: KeyValueStorage,
  onFailure: StorageFailureHandler,
): RiderRecordStores {
  function createCollection<Item>(
    collection: Parameters<typeof createRecordStore<Item>>[1],
  ): RecordStore<Item> {
    return createRecordStore(storage, collection, onFailure);
  }

  return {
    trips: createCollection<UserTrip>({
      name: 'trips',
      isValid: (value) => matchesFields(userTripFields, value),
      getId: (trip) => trip.id,
      compare: (left, right) => left.sortIndex - right.sortIndex,
    }),
    favourites: createCollection<Favourite>({
      name: 'favourites',
      isValid: (value) => matchesFields(favouriteFields, value),
      getId: (favourite) => favourite.stationId,
      compare: (left, right) => Date.parse(left.addedAt) - Date.parse(right.addedAt),
    }),
    zoneCalcs: createCollection<ZoneCalc>({
      name: 'zoneCalcs',
      isValid: (value) => matchesFields(zoneCalcFields, value),
      getId: (calculation) => calculation.id,
      compare: (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
    }),
    complaintDrafts: createCollection<ComplaintDraft>({
      name: 'complaintDrafts',
      isValid: (value) => matchesFields(complaintDraftFields, value),
      getId: (draft) => draft.id,
      compare: (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
    }),
    downloadedFiles: createCollection<DownloadedFile>({
      name: 'downloadedFiles',
      isValid: (value) => matchesFields(downloadedFileFields, value),
      getId: getFileKey,
      compare: (left, right) => Date.parse(right.downloadedAt) - Date.parse(left.downloadedAt),
    }),
    rides: createCollection<Ride>({
      name: 'rides',
      isValid: (value) => matchesFields(rideFields, value),
      getId: () => 'current',
    }),
  };
}
