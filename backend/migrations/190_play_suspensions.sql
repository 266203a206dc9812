-- Set while Google Play has a subscription on hold or paused. The daily check of each token fills it in.
ALTER TABLE store_purchases ADD COLUMN suspension TEXT CHECK (suspension IN ('onHold', 'paused'));
