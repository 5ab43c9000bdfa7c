// A browser has no background task.
