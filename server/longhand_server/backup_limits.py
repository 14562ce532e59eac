"""Size and count limits of a backup, and the quota of a purchase."""

from dataclasses import dataclass

KIB = 1024
MIB = 1024 * KIB
GIB = 1024 * MIB

ENCRYPTION_OVERHEAD_BYTES = KIB
MAX_PART_HEADER_BYTES = KIB


@dataclass(frozen=True)
class BackupLimits:
    max_file_size_bytes: int = 25 * MIB + ENCRYPTION_OVERHEAD_BYTES
    max_file_count: int = 2_000
    max_backup_size_bytes: int = 500 * MIB
    max_backup_count: int = 10
    max_purchase_size_bytes: int = 2 * GIB

    @property
    def max_multipart_overhead_bytes(self) -> int:
        """Allowance for the boundaries and headers of the files and data.json."""
        return (self.max_file_count + 1) * MAX_PART_HEADER_BYTES

    @property
    def max_request_size_bytes(self) -> int:
        return self.max_backup_size_bytes + self.max_multipart_overhead_bytes
