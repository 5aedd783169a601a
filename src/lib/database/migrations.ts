const INITIAL_SCHEMA = `
  CREATE TABLE records (
    id TEXT PRIMARY KEY,
    facilityId TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('onsen', 'sento')),
    name TEXT NOT NULL,
    visitedAt TEXT NOT NULL,
    lat REAL,
    lng REAL,
    placeRef TEXT,
    prefectureCode INTEGER,
    rating INTEGER,
    tattoo TEXT NOT NULL CHECK (tattoo IN ('allowed', 'not_allowed', 'unknown')),
    priceYen INTEGER,
    saunaTempC REAL,
    coldBathTempC REAL,
    outdoorCooling INTEGER,
    cleanliness INTEGER,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    -- Derived: name after normalizeSearchText.
    searchName TEXT NOT NULL,
    -- Derived: visitedAt, createdAt and id joined, so that one value is the keyset cursor.
    sortKey TEXT NOT NULL,
    -- Long text comes last, so that reading the other columns touches no overflow page.
    address TEXT,
    innName TEXT,
    notes TEXT NOT NULL,
    tripMemo TEXT,
    innMemo TEXT
  ) STRICT;
  -- The trailing columns let the filters, the statistics and the pins read an index alone.
  CREATE INDEX recordsBySortKey ON records (sortKey, kind, tattoo, searchName);
  CREATE INDEX recordsByPrefecture ON records (prefectureCode, sortKey);
  CREATE INDEX recordsByFacility ON records (facilityId, sortKey, rating, priceYen);
  CREATE INDEX recordsByPosition ON records (lat, lng, kind, name);
  CREATE INDEX recordsByPlaceRef ON records (placeRef, sortKey) WHERE placeRef IS NOT NULL;

  CREATE TABLE springCharts (
    recordId TEXT PRIMARY KEY REFERENCES records (id) ON DELETE CASCADE,
    silkiness INTEGER,
    skinFeel INTEGER,
    stimulation INTEGER,
    smell INTEGER,
    colour INTEGER,
    moisture INTEGER,
    springType TEXT,
    ph REAL,
    sourceTempC REAL,
    flowLpm REAL,
    waterAdded TEXT NOT NULL,
    heated TEXT NOT NULL,
    recirculated TEXT NOT NULL,
    disinfected TEXT NOT NULL
  ) STRICT;

  CREATE TABLE baths (
    id TEXT PRIMARY KEY,
    recordId TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
    kindLabel TEXT NOT NULL,
    count INTEGER NOT NULL,
    -- Derived: index in the record's bath list.
    listIndex INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX bathsByRecord ON baths (recordId, listIndex);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    recordId TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
    fileName TEXT NOT NULL UNIQUE,
    theme TEXT NOT NULL CHECK (theme IN ('food', 'scenery', 'facility')),
    favourite INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    takenAt TEXT,
    "order" INTEGER NOT NULL,
    -- Derived: descending, it gives the newest visit first and that visit's photos in order.
    sortKey TEXT NOT NULL
  ) STRICT;
  CREATE INDEX photosByRecord ON photos (recordId, "order");
  CREATE INDEX photosByTheme ON photos (theme, sortKey);
  CREATE INDEX favouritePhotos ON photos (sortKey) WHERE favourite = 1;

  CREATE TABLE badgeAwards (
    badgeId TEXT PRIMARY KEY,
    earnedAt TEXT NOT NULL,
    isAnnounced INTEGER NOT NULL
  ) STRICT;

  -- recordId has no foreign key: the draft of a new record precedes its row.
  CREATE TABLE drafts (
    recordId TEXT PRIMARY KEY,
    formValues TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE journalState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lastChangedAt TEXT NOT NULL
  ) STRICT;
`;

/** The element at index N upgrades user_version N to N + 1. Never edit a released element. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
