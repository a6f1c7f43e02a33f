// Only Metro compiles global.css. test/bundles checks its output.
export {};
