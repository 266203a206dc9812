CREATE INDEX pending_passwords_by_email ON pending_passwords (email);
