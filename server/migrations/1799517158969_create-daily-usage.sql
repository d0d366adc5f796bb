-- Up Migration
CREATE TABLE daily_usage (
  usage_date date NOT NULL,
  endpoint text NOT NULL,
  request_count integer NOT NULL CHECK (request_count > 0),
  PRIMARY KEY (usage_date, endpoint)
);

-- Down Migration
DROP TABLE daily_usage;
