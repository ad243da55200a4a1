"""The product's rules and transactions, one module per topic.

Start from the module that has the name of the API's module, such as `projects` or `clips`.

An ad goes from `projects` through `jobs` to a worker, where `job_runner` calls `generation`
(`scripting`, `speaking`) and then `rendering`. Edits go through `timelines`, `revoicing`,
`reverting` and `render_requests`. Every topic shares `locks`, `leases`, `dispatch` and `deletions`.

A module whose docstring starts with "Worker side" may load media libraries, so no view imports it.
"""
