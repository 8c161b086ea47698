const {randomUUID} = require('node:crypto');

// Each test file gets its own emulator project: no trigger fires in it and no data is shared.
process.env.TEST_PROJECT_ID = `demo-functions-${randomUUID().slice(0, 8)}`;
