module.exports = require('@tokkun/mobile/babel.config');
