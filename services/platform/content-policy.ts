// A phone has no content policy to obey.
export {};
