export interface TextChunk {
  readonly text: string;
  /** The fraction of the file that is complete with this chunk, from 0 to 1. */
  readonly progress: number;
}
