/** Replaces the characters that a file system or a file URI would interpret. */
export function sanitizeFileName(name: string): string {
  return name.replace(/[^\p{L}\p{M}\p{N} ()（）_-]/gu, '_');
}
