module.exports = require('@ghatline/client/tailwind.config');
