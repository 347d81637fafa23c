ARCHIVE_FILE_NAME = "detailed.pmtiles"
