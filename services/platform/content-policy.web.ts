// The content policy forbids compiling code. Zod reads this when it loads, and then does not try.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
