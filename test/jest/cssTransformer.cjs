// Jest does not turn classes into styles, so a stylesheet compiles to an empty module.
module.exports = {process: () => ({code: ''})};
