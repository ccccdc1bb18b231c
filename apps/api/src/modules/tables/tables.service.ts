import { Injectable } from '@nestjs/common';
import type { Bundle } from '@raseef/shared';
import {
  applyTables,
  isSameJson,
  PublishingError,
  TABLE_NAMES,
  validateContent,
  type Finding,
  type ReviewedChange,
  type Tables,
  type TablesChange,
} from '@raseef/shared/publishing';
import { PublishingService } from '../publishing/publishing.service';
import { ReleaseStore } from '../releases/release-store';
import type { Sheet } from './columns';
import { inferBase } from './infer-base';
import { readCsv } from './read-csv';
import { readTables } from './read-tables';
import { readWorkbook } from './read-workbook';
import { describeOutdatedTable, TABLE_TEXTS } from './table-texts';
import { findBaseVersion } from './workbook-version';

/** ZIP for .xlsx, and the container of .xls files and of workbooks with a password. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

async function readSheets(bytes: Buffer, fileName: string): Promise<Sheet[]> {
  const isWorkbook = WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4));
  return isWorkbook ? readWorkbook(bytes) : [readCsv(bytes, fileName)];
}

/** An unedited table is not published, which an editor who is undoing an upload must learn. */
function findOutdatedTables(tables: Tables, base: Bundle, latest: Bundle): Finding[] {
  return TABLE_NAMES.filter(
    (name) => isSameJson(tables[name], base[name]) && !isSameJson(base[name], latest[name]),
  ).map((name) => ({ text: describeOutdatedTable(name) }));
}

@Injectable()
export class TablesService {
  constructor(
    private readonly releases: ReleaseStore,
    private readonly publishingService: PublishingService,
  ) {}

  /** Turns a workbook or a CSV file into a change, and previews it. */
  async reviewFile(bytes: Buffer, fileName: string, publisher: string): Promise<ReviewedChange> {
    const sheets = await readSheets(bytes, fileName);
    const downloaded = await this.releases.findBundle(findBaseVersion(sheets, fileName));
    const latest = await this.releases.getLatestBundle();
    const readTablesOver = (bundle: Bundle): Tables => readTables(sheets, bundle).tables;
    const base = downloaded ?? (await inferBase(this.releases, latest, publisher, readTablesOver));
    const { tables, problems, warnings, locateProblem } = readTables(sheets, base);
    warnings.push(...findOutdatedTables(tables, base, latest));

    const change: TablesChange = { kind: 'tables', baseVersion: base.bundleVersion, tables };
    try {
      // Always throws, with the unreadable cells and every other problem in one list.
      if (problems.length > 0) validateContent(applyTables(base, tables), problems);
      const preview = await this.publishingService.previewChange(change, publisher);
      return { change, preview: { ...preview, warnings: [...warnings, ...preview.warnings] } };
    } catch (error) {
      if (!(error instanceof PublishingError)) throw error;
      const details = error.details.map(locateProblem);
      if (error.code === 'conflict' && !downloaded) details.push({ text: TABLE_TEXTS.unknownBase });
      throw new PublishingError(error.code, details);
    }
  }
}
