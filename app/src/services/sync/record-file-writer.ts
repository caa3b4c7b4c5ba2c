import { RECORD_FILE_LIMITS } from "@/constants/sync";
import type { RecordEntry } from "@/types/sync";

/** Groups a stream of entries into record files. Call `flush` after the last entry. */
export class RecordFileWriter {
  private readonly writeFile: (entries: RecordEntry[]) => Promise<void>;
  private entries: RecordEntry[] = [];
  private jsonLength = 0;

  constructor(writeFile: (entries: RecordEntry[]) => Promise<void>) {
    this.writeFile = writeFile;
  }

  async addEntry(entry: RecordEntry): Promise<void> {
    this.entries.push(entry);
    this.jsonLength += JSON.stringify(entry).length;
    const { targetJsonLength, maxRecordCount } = RECORD_FILE_LIMITS;
    if (this.jsonLength >= targetJsonLength || this.entries.length >= maxRecordCount) await this.flush();
  }

  async flush(): Promise<void> {
    if (this.entries.length > 0) await this.writeFile(this.entries);
    this.entries = [];
    this.jsonLength = 0;
  }
}
