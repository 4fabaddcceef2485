CREATE TABLE device_profile (
  install_id TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  last_update_check INTEGER
);

CREATE TABLE setting (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE dataset_meta (
  kind TEXT PRIMARY KEY,
  version TEXT NOT NULL,
  installed_at INTEGER NOT NULL,
  record_count INTEGER NOT NULL,
  checksum TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE recent_search (
  id INTEGER PRIMARY KEY,
  query TEXT NOT NULL,
  used_at INTEGER NOT NULL
);

CREATE TABLE code_release (
  valid_from TEXT NOT NULL,
  valid_to TEXT NOT NULL
);

CREATE TABLE code_group (
  id INTEGER PRIMARY KEY,
  parent_id INTEGER,
  name TEXT NOT NULL,
  title TEXT NOT NULL
);

CREATE TABLE code (
  position INTEGER PRIMARY KEY,
  code TEXT NOT NULL UNIQUE,
  billable INTEGER NOT NULL,
  parent_position INTEGER,
  block_id INTEGER NOT NULL,
  long_desc TEXT NOT NULL,
  title TEXT,
  seventh TEXT
);

CREATE TABLE code_note (
  position INTEGER NOT NULL,
  ordinal INTEGER NOT NULL,
  kind TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (position, ordinal)
) WITHOUT ROWID;

CREATE TABLE group_note (
  group_id INTEGER NOT NULL,
  ordinal INTEGER NOT NULL,
  kind TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (group_id, ordinal)
) WITHOUT ROWID;

CREATE TABLE favorite (
  place INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL,
  code TEXT NOT NULL UNIQUE,
  was_billable INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  short_desc TEXT NOT NULL,
  long_desc TEXT NOT NULL,
  seventh TEXT,
  note TEXT NOT NULL
);

CREATE TABLE lesson (
  id TEXT PRIMARY KEY,
  topic_id TEXT NOT NULL,
  topic_name TEXT NOT NULL,
  topic_section TEXT NOT NULL,
  title TEXT NOT NULL,
  body_markdown TEXT NOT NULL,
  sort_order INTEGER NOT NULL
);

CREATE TABLE question (
  id TEXT PRIMARY KEY,
  topic_id TEXT NOT NULL,
  topic_name TEXT NOT NULL,
  topic_section TEXT NOT NULL,
  section TEXT NOT NULL,
  kind TEXT NOT NULL,
  stem TEXT NOT NULL,
  scenario TEXT,
  options TEXT NOT NULL,
  correct_index INTEGER,
  correct_order TEXT,
  rationale TEXT NOT NULL,
  related_codes TEXT NOT NULL
);

CREATE TABLE quiz_attempt (
  number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  mode TEXT NOT NULL,
  sections TEXT NOT NULL,
  topic_name TEXT,
  status TEXT NOT NULL,
  started_at INTEGER NOT NULL,
  ended_at INTEGER,
  time_limit_sec INTEGER,
  elapsed_ms INTEGER NOT NULL DEFAULT 0,
  seen_at INTEGER NOT NULL,
  correct INTEGER NOT NULL DEFAULT 0,
  total INTEGER NOT NULL,
  score_pct REAL NOT NULL DEFAULT 0
);

CREATE UNIQUE INDEX one_open_attempt ON quiz_attempt (status) WHERE status = 'in_progress';

CREATE TABLE attempt_question (
  attempt_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  shown TEXT NOT NULL,
  PRIMARY KEY (attempt_id, position)
);

CREATE TABLE attempt_answer (
  attempt_id TEXT NOT NULL,
  question_id TEXT NOT NULL,
  id TEXT NOT NULL,
  topic_id TEXT NOT NULL,
  topic_name TEXT NOT NULL,
  chosen_index INTEGER,
  chosen_order TEXT,
  is_correct INTEGER NOT NULL,
  answered_at INTEGER NOT NULL,
  PRIMARY KEY (attempt_id, question_id)
) WITHOUT ROWID;

CREATE TABLE section_score (
  topic_section TEXT NOT NULL,
  attempt_id TEXT NOT NULL,
  correct INTEGER NOT NULL,
  total INTEGER NOT NULL,
  PRIMARY KEY (topic_section, attempt_id)
) WITHOUT ROWID;

CREATE TABLE lesson_progress (
  lesson_id TEXT PRIMARY KEY,
  read_at INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE index_entry (
  id INTEGER PRIMARY KEY,
  book INTEGER NOT NULL,
  parent_id INTEGER,
  last_id INTEGER NOT NULL,
  title TEXT NOT NULL,
  code TEXT,
  manifestation TEXT,
  cells TEXT,
  see TEXT,
  see_id INTEGER,
  see_column INTEGER,
  see_also TEXT,
  see_also_id INTEGER,
  see_also_column INTEGER,
  printed TEXT
);

CREATE TABLE code_change (
  code TEXT NOT NULL,
  date TEXT NOT NULL,
  change TEXT NOT NULL,
  billable INTEGER NOT NULL,
  old_title TEXT,
  successors TEXT,
  official INTEGER,
  PRIMARY KEY (code, date, change)
) WITHOUT ROWID;

CREATE TABLE search_code (
  code TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  details TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE search_name (
  id INTEGER PRIMARY KEY,
  code TEXT NOT NULL,
  body TEXT NOT NULL
);

CREATE VIRTUAL TABLE search_text USING fts4(words, content="", matchinfo=fts3);

CREATE TABLE search_word (
    word TEXT PRIMARY KEY,
    stem TEXT NOT NULL,
    symbol TEXT NOT NULL UNIQUE,
    token TEXT NOT NULL,
    uses INTEGER NOT NULL,
    is_drug INTEGER NOT NULL,
    partners TEXT NOT NULL,
    letters INTEGER NOT NULL,
    sound TEXT NOT NULL, is_condition INTEGER NOT NULL DEFAULT 0,
    UNIQUE (stem, word),
    UNIQUE (sound, word)
  ) WITHOUT ROWID;

CREATE TABLE search_key (
    pair INTEGER NOT NULL,
    name_id INTEGER NOT NULL,
    PRIMARY KEY (pair, name_id)
  ) WITHOUT ROWID;

INSERT INTO device_profile VALUES ('ffbe5f69-6030-4456-a3dd-17588ef5915e', 1799053200000, 1799053200000);

INSERT INTO recent_search VALUES (1, 't2dm', 1799053200000);

INSERT INTO setting VALUES ('dismissedOffer', 'e60cb938bd6c79c3b10c86b30828c70b8191b411c341abbc1f2c88e35d1d426c');

INSERT INTO setting VALUES ('favoritesDescribedVersion', '2027.0.1');

INSERT INTO setting VALUES ('favoritesSort', 'code');

INSERT INTO setting VALUES ('lastAutomaticCheck', '1799053200000');

INSERT INTO setting VALUES ('manifest', '[{"kind":"lessons","version":"2027.91","recordCount":1,"checksum":"e60cb938bd6c79c3b10c86b30828c70b8191b411c341abbc1f2c88e35d1d426c","sizeBytes":3365,"url":"/datasets/lessons/2027.91","withdrawn":["2027.90"]}]');

INSERT INTO favorite VALUES (0, 'f485e5b1-9ed0-4797-b2e1-73bb1a534bfb', 'S23420A', 1, 1799053200000, 1799053200000, 'Sprain of sternoclavicular (joint) (ligament)', 'Sprain of sternoclavicular (joint) (ligament), initial encounter', 'initial encounter', '');

INSERT INTO favorite VALUES (1, '200f8da0-cbb2-4835-a29c-3bc5f6f86cab', 'M545', 1, 1588723200000, 1799053200000, 'Low back pain', 'Low back pain', NULL, '');

INSERT INTO favorite VALUES (2, 'd3e4a19d-7e1a-4f30-980f-0d373ab56daa', 'D6919', 1, 1741046400000, 1799053200000, 'Other qualitative platelet defects', 'Other qualitative platelet defects', NULL, 'Ask hematology, "which kind?"');

INSERT INTO favorite VALUES (3, '1d185c6f-ac8e-43bc-9ca2-9cf43a37fed5', 'D6911', 1, 1741046400000, 1799053200000, 'Glanzmann thrombasthenia', 'Glanzmann thrombasthenia', NULL, 'Ask hematology, "which kind?"');

INSERT INTO favorite VALUES (4, '9f311453-6d36-42e0-ad9d-22ab00603043', 'E119', 1, 1799053200000, 1799053200001, 'Type 2 diabetes mellitus without complications', 'Type 2 diabetes mellitus without complications', NULL, 'Dr. O''Brien:
check the A1c 🩺');

INSERT INTO lesson_progress VALUES ('lesson-diabetes', 1799053200000);

INSERT INTO quiz_attempt VALUES (1, 'ab385fba-4884-4b8e-803e-6f54a79df4b8', 'case', '["Conditions"]', NULL, 'completed', 1799053200000, 1799053200000, NULL, 0, 1799053200000, 2, 3, 66.7);

INSERT INTO quiz_attempt VALUES (2, '1ca6caf6-e564-4bd2-8429-1ff44fdd95d2', 'sequencing', '["Conditions"]', NULL, 'in_progress', 1799053200000, NULL, NULL, 0, 1799053200000, 0, 3, 0.0);

INSERT INTO attempt_question VALUES ('ab385fba-4884-4b8e-803e-6f54a79df4b8', 0, '{"id":"diabetes-12","topicId":"diabetes","topicName":"Diabetes mellitus","topicSection":"Conditions","section":"case","kind":"case","stem":"Which code is reported for the diabetes?","scenario":"A patient has type 2 diabetes and stage 4 CKD. The nephrologist writes: \"CKD is due to polycystic kidney disease and is not related to the diabetes.\" No other diabetic complication is documented.","options":["E11.29","E11.9","E11.21","E11.22"],"correctIndex":1,"correctOrder":null,"rationale":"The presumed link between diabetes and CKD gives way when the provider clearly says they are unrelated. E11.22 would contradict the record, so the diabetes is uncomplicated, E11.9 (Guideline I.A.15)."}');

INSERT INTO attempt_question VALUES ('ab385fba-4884-4b8e-803e-6f54a79df4b8', 1, '{"id":"diabetes-13","topicId":"diabetes","topicName":"Diabetes mellitus","topicSection":"Conditions","section":"case","kind":"case","stem":"Which code is listed first?","scenario":"A patient whose whole pancreas was removed last year is seen to manage the resulting postpancreatectomy diabetes. There are no diabetic complications. The patient takes insulin daily.","options":["Z90.410","E13.9","E08.9","E89.1"],"correctIndex":1,"correctOrder":null,"rationale":"Postpancreatectomy diabetes belongs to category E13, and that code is listed first (Guideline I.C.4.a.6.b.i). E89.1, Z90.410 and Z79.4 are added after E13.9; the Tabular note at E89.1 also says to code the diabetes first."}');

INSERT INTO attempt_question VALUES ('ab385fba-4884-4b8e-803e-6f54a79df4b8', 2, '{"id":"diabetes-11","topicId":"diabetes","topicName":"Diabetes mellitus","topicSection":"Conditions","section":"case","kind":"case","stem":"Which codes are reported, in order?","scenario":"A 64-year-old with diet-controlled type 2 diabetes is treated for a chronic ulcer of the right midfoot with the fat layer exposed. It is not a pressure ulcer. The provider does not say what caused it.","options":["L97.412, E11.9","E11.622, L97.412","L97.412, E11.621","E11.621, L97.412"],"correctIndex":3,"correctOrder":null,"rationale":"Diabetes \"with\" a foot ulcer is presumed related, so E11.9 is wrong (Guideline I.A.15). E11.621 is coded first and L97.412 adds site and depth (Tabular note at L97). E11.622 is for skin ulcers other than on the foot."}');

INSERT INTO attempt_question VALUES ('1ca6caf6-e564-4bd2-8429-1ff44fdd95d2', 0, '{"id":"diabetes-09","topicId":"diabetes","topicName":"Diabetes mellitus","topicSection":"Conditions","section":"sequencing","kind":"sequence","stem":"A patient is seen for diabetes caused by cystic fibrosis. The diabetes has no complications and is treated with long-term insulin. Put the codes in reporting order.","scenario":null,"options":["E08.9 Diabetes due to underlying condition without complications","Z79.4 Long term use of insulin","E84.8 Cystic fibrosis with other manifestations"],"correctIndex":null,"correctOrder":[2,0,1],"rationale":"One Tabular note at E08 says to code the underlying condition first, so E84.8 precedes E08.9. Another asks for an additional code for the drug used for control, so Z79.4 follows E08.9 (Guideline I.C.4.a.6.b)."}');

INSERT INTO attempt_question VALUES ('1ca6caf6-e564-4bd2-8429-1ff44fdd95d2', 1, '{"id":"diabetes-08","topicId":"diabetes","topicName":"Diabetes mellitus","topicSection":"Conditions","section":"sequencing","kind":"sequence","stem":"A patient on chronic dialysis is seen for type 2 diabetes with end-stage diabetic kidney disease. There is no hypertension. Put the codes in reporting order.","scenario":null,"options":["N18.6 End stage renal disease","Z99.2 Dependence on renal dialysis","E11.22 Type 2 diabetes with diabetic CKD"],"correctIndex":null,"correctOrder":[2,0,1],"rationale":"The Tabular note at N18 says to code diabetic CKD first, so E11.22 precedes N18.6. The Tabular note at N18.6 then asks for dialysis status, Z99.2, as an additional code."}');

INSERT INTO attempt_question VALUES ('1ca6caf6-e564-4bd2-8429-1ff44fdd95d2', 2, '{"id":"diabetes-10","topicId":"diabetes","topicName":"Diabetes mellitus","topicSection":"Conditions","section":"sequencing","kind":"sequence","stem":"An insulin pump breaks down and delivers too little insulin. The patient, who has type 1 diabetes, is admitted with ketoacidosis without coma. Put the codes in reporting order.","scenario":null,"options":["T38.3X6A Underdosing of insulin","T85.614A Breakdown of insulin pump","E10.10 Type 1 diabetes with ketoacidosis without coma"],"correctIndex":null,"correctOrder":[1,0,2],"rationale":"Guideline I.C.4.a.5.a makes the pump malfunction, T85.614A, the principal diagnosis and has the underdosing code, T38.3X6A, follow it. The diabetes with its complication, E10.10, is added after those two."}');

INSERT INTO attempt_answer VALUES ('1ca6caf6-e564-4bd2-8429-1ff44fdd95d2', 'diabetes-09', 'a4e62eea-f736-4835-8986-464e2aad3af5', 'diabetes', 'Diabetes mellitus', NULL, '[2,0,1]', 1, 1799053200000);

INSERT INTO attempt_answer VALUES ('ab385fba-4884-4b8e-803e-6f54a79df4b8', 'diabetes-11', '0bbfdd8d-846c-4f18-81cc-f58741dd494a', 'diabetes', 'Diabetes mellitus', 3, NULL, 1, 1799053200000);

INSERT INTO attempt_answer VALUES ('ab385fba-4884-4b8e-803e-6f54a79df4b8', 'diabetes-12', '69f497a3-b86f-4ddc-8aa3-a11695018dd7', 'diabetes', 'Diabetes mellitus', 2, NULL, 0, 1799053200000);

INSERT INTO attempt_answer VALUES ('ab385fba-4884-4b8e-803e-6f54a79df4b8', 'diabetes-13', '8b9b4422-fa6b-435f-ae8a-f9ef71f8bf93', 'diabetes', 'Diabetes mellitus', 1, NULL, 1, 1799053200000);

INSERT INTO section_score VALUES ('Conditions', 'ab385fba-4884-4b8e-803e-6f54a79df4b8', 2, 3);

PRAGMA user_version = 9;
