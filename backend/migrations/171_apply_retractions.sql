-- A stored section may hold words that the answer's author has removed since it was copied.
INSERT INTO jobs (type, payload, run_at)
SELECT 'stories.applyRetraction', json_object('answerId', answers.id), ''
FROM biography_sections JOIN answers ON answers.id = answer_id WHERE source_text <> answers.text;
