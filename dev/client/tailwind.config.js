const path = require('node:path');
const config = require('@ghatline/client/tailwind.config');

module.exports = { ...config, content: [...config.content, path.join(__dirname, '*.tsx')] };
