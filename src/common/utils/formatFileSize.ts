const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export function formatFileSize(sizeBytes: number, language: string): string {
  if (sizeBytes < BYTES_PER_KILOBYTE) return `${sizeBytes} B`;
  if (sizeBytes < BYTES_PER_MEGABYTE)
    return `${Math.round(sizeBytes / BYTES_PER_KILOBYTE)} KB`;
  const megabytes = (sizeBytes / BYTES_PER_MEGABYTE).toLocaleString(language, {
    maximumFractionDigits: 1,
  });
  return `${megabytes} MB`;
}
