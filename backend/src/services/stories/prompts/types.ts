/** Stored answers carry the id, so it never changes. "{name}" stands for the subject's first name. */
export type PromptDefinition = [id: string, heading: string, text: string, aboutText: string];
