"""Builds the smallest OLE compound file: a header, a FAT sector and a directory sector."""

import struct

import olefile

SECTOR_BYTES = 512
FAT_SECTOR, END_OF_CHAIN, NO_ENTRY = -3, -2, -1


def build_directory_entry(name, entry_type, child_index):
    encoded_name = f"{name}\0".encode("utf-16-le")
    fields = (encoded_name, len(encoded_name), entry_type, NO_ENTRY, NO_ENTRY, child_index)
    return struct.pack("<64sHBx3i36xi8x", *fields, END_OF_CHAIN)


def build_ole_file(stream_name):
    versions_and_shifts = struct.pack("<16x5H10x", 0x3E, 3, 0xFFFE, 9, 6)
    sector_layout = struct.pack("<9i", 1, 1, 0, 4096, END_OF_CHAIN, 0, END_OF_CHAIN, 0, 0)
    header = olefile.MAGIC + versions_and_shifts + sector_layout
    fat = struct.pack("<2i", FAT_SECTOR, END_OF_CHAIN)
    directory = build_directory_entry("Root Entry", olefile.STGTY_ROOT, child_index=1)
    directory += build_directory_entry(stream_name, olefile.STGTY_STREAM, NO_ENTRY)
    return (
        header.ljust(SECTOR_BYTES, b"\xff")
        + fat.ljust(SECTOR_BYTES, b"\xff")
        + directory.ljust(SECTOR_BYTES, b"\0")
    )
