-- Up Migration

-- Every lookup in a GIN index reads its whole list of pending entries, by default up to 4 MB.
ALTER INDEX notifications_subject_ids_idx SET (gin_pending_list_limit = 128);
ALTER INDEX pushes_user_ids_idx SET (gin_pending_list_limit = 128);
