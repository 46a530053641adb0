// Runs before the first paint, so a theme that differs from the system's does not flash.
document.documentElement.dataset.theme = localStorage.getItem('softreturn:theme') ?? 'system';
