// three's `require` entry is deprecated, so it resolves as an `import`, which SWC then transforms.
module.exports = (request, options) =>
  options.defaultResolver(
    request,
    request === 'three' ? { ...options, conditions: ['import'] } : options,
  );
