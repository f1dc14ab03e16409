const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}]+/gu;
const MAX_BASE_NAME_LENGTH = 60;

/** Keeps letters and digits and joins them with hyphens, so the name is valid in every file system, URI and zip. */
export function createFileName(baseName: string, extension: string): string {
  const characters = [...baseName.replace(UNSAFE_CHARACTERS_PATTERN, '-')].slice(0, MAX_BASE_NAME_LENGTH);
  return `${characters.join('').replace(/^-|-$/g, '') || 'bootnotes'}.${extension}`;
}
