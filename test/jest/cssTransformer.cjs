// The screen tests register the compiled classes themselves, so a stylesheet is an empty module.
module.exports = {process: () => ({code: ''})};
