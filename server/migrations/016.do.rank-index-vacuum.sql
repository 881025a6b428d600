-- Each Finish updates the same national counts, and every rank reads their dead versions until a vacuum.
alter table rank_block_counts set (autovacuum_vacuum_scale_factor = 0.002);
alter table rank_point_counts set (autovacuum_vacuum_scale_factor = 0.002);
alter table rank_tie_segments set (autovacuum_vacuum_scale_factor = 0.002);
