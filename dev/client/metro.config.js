module.exports = require('@ghatline/client/createMetroConfig')(__dirname);
